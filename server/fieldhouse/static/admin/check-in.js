// A barcode scanner types into the focused field and presses Enter. Forms are sent without a page
// load, during which the keystrokes of the next scan would be lost.

const REQUEST_TIMEOUT_MS = 10_000

const scanInput = document.querySelector('#scan')
const failureNotice = document.querySelector('#scan-failure')
let requestQueue = Promise.resolve()

async function sendForm(url, body) {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
  const response = await fetch(url, { method: 'POST', body, signal })
  // After the session has expired, a reload leads through sign-in and back here.
  if (new URL(response.url).pathname === '/admin/login') return location.reload()

  const page = new DOMParser().parseFromString(await response.text(), 'text/html')
  if (!page.querySelector('#result')) throw new Error(`Unexpected status ${response.status}`)
  for (const element of document.querySelectorAll('[data-refreshed]')) {
    element.replaceChildren(...page.getElementById(element.id).childNodes)
  }
  for (const notice of document.querySelectorAll('#main > .notice')) notice.hidden = true
  history.replaceState(null, '', response.url)
}

function showFailure() {
  document.querySelector('#result').replaceChildren()
  failureNotice.hidden = false
}

document.addEventListener('submit', (event) => {
  const form = event.target
  if (!form.matches('[data-check-in]')) return
  event.preventDefault()
  // Some scanners end a code with two line breaks.
  if (form === scanInput.form && scanInput.value.trim() === '') return

  const body = new FormData(form)
  scanInput.value = ''
  scanInput.focus()
  document.querySelector('.result-card')?.classList.add('outdated')
  requestQueue = requestQueue.then(() => sendForm(form.action, body)).catch(showFailure)
})

document.addEventListener('keydown', ({ key, ctrlKey, metaKey }) => {
  const isPrintable = key.length === 1 && key !== ' '
  if (isPrintable && !ctrlKey && !metaKey) scanInput.focus()
})
