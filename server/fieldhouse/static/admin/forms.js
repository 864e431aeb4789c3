function addRow(fieldset) {
  const template = fieldset.querySelector('template')
  const index = Number(fieldset.dataset.nextIndex)
  fieldset.dataset.nextIndex = index + 1
  template.insertAdjacentHTML('beforebegin', template.innerHTML.replaceAll('__index__', index))
  template.previousElementSibling.querySelector('input:not([type=hidden]), select, textarea').focus()
}

function removeRow(row) {
  row.closest('fieldset').querySelector('[data-add-row]').focus()
  row.remove()
}

function setCheckboxes(name, isChecked) {
  for (const checkbox of document.getElementsByName(name)) {
    checkbox.checked = isChecked && !checkbox.disabled
  }
}

document.addEventListener('click', ({ target }) => {
  if (target.matches('[data-check]')) setCheckboxes(target.dataset.check, true)
  if (target.matches('[data-uncheck]')) setCheckboxes(target.dataset.uncheck, false)
  if (target.matches('[data-add-row]')) addRow(target.closest('fieldset'))
  if (target.matches('[data-remove-row]')) removeRow(target.closest('[data-row]'))
})

document.querySelector('[aria-invalid="true"]')?.focus()

let hasUnsavedInput = document.querySelector('#main .form [role="alert"]') !== null

document.querySelector('#main form.form[method="post"]')?.addEventListener('input', () => {
  hasUnsavedInput = true
})

document.addEventListener('submit', () => {
  hasUnsavedInput = false
})

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput) event.preventDefault()
})
