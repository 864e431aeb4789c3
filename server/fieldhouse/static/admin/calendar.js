// The content security policy forbids style attributes, so positions arrive as data attributes.
for (const element of document.querySelectorAll('.day-calendar [data-tracks]')) {
  for (const [name, value] of Object.entries(element.dataset)) {
    element.style.setProperty(`--${name}`, value)
  }
}
