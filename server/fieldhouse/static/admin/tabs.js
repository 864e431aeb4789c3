// At phone width, tabs and chips scroll sideways, and the current one can start out of view.
for (const link of document.querySelectorAll(':is(.tabs, .chips) > [aria-current]')) {
  const group = link.parentElement
  group.scrollLeft = link.offsetLeft - group.offsetLeft - (group.clientWidth - link.offsetWidth) / 2
}
