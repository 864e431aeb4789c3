// At phone width, components.css stacks the cells of a wide table and shows these labels.
for (const table of document.querySelectorAll('.table table')) {
  const headings = table.querySelectorAll('thead th')
  for (const cell of table.querySelectorAll('td')) {
    cell.dataset.label = headings[cell.cellIndex]?.textContent ?? ''
  }
}
