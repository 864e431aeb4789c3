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

let hasUnsavedInput =
  document.querySelector('#main .form [role="alert"], #main .form[data-unsaved]') !== null

document.querySelector('#main form.form[method="post"]')?.addEventListener('input', () => {
  hasUnsavedInput = true
})

// The server shows the posted input again, with the choices of the branch in `url`.
function switchBranch(form, url) {
  const button = Object.assign(document.createElement('button'), {
    name: 'switch_branch',
    formAction: url,
    hidden: true,
  })
  form.append(button)
  form.requestSubmit(button)
  button.remove()
}

document.querySelector('.form [data-branch-chips]')?.addEventListener('click', (event) => {
  const link = event.target.closest('a')
  if (!link || !(hasUnsavedInput || document.querySelector('#preview'))) return
  event.preventDefault()
  switchBranch(link.closest('form'), link.href)
})

document.addEventListener('submit', () => {
  hasUnsavedInput = false
})

window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedInput) event.preventDefault()
})
