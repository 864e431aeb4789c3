// Optional behavior: every form also works without JavaScript.

const SUBMIT_TIMEOUT_MS = 20_000

for (const toggle of document.querySelectorAll('button[aria-controls]')) {
  const input = document.getElementById(toggle.getAttribute('aria-controls'))
  toggle.hidden = false
  toggle.addEventListener('click', () => {
    const isMasked = input.type === 'password'
    input.type = isMasked ? 'text' : 'password'
    toggle.textContent = isMasked ? toggle.dataset.hide : toggle.dataset.show
  })
}

// A double tap would redeem a single-use link and then report that it was already used.
for (const form of document.forms) {
  const clearBusyState = () => form.removeAttribute('aria-busy')
  window.addEventListener('pageshow', clearBusyState)
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) {
      event.preventDefault()
      return
    }
    form.setAttribute('aria-busy', 'true')
    window.setTimeout(clearBusyState, SUBMIT_TIMEOUT_MS)
  })
}
