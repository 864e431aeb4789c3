const DEBOUNCE_MILLISECONDS = 200
const MIN_SEARCH_LENGTH = 2

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties)
}

function createSuggestionButton(input, { value, description }) {
  const button = createElement('button', { type: 'button', textContent: value })
  button.append(createElement('small', { textContent: description }))
  button.addEventListener('click', () => {
    input.value = value
    input.focus()
    button.parentElement.replaceChildren()
  })
  return button
}

async function loadSuggestions(input) {
  const search = input.value.trim()
  if (search.length < MIN_SEARCH_LENGTH) return []
  try {
    const query = new URLSearchParams({ search })
    const response = await fetch(`${input.dataset.suggestionsUrl}?${query}`)
    const suggestions = await response.json()
    return suggestions.length > 0
      ? suggestions.map((suggestion) => createSuggestionButton(input, suggestion))
      : [createElement('p', { textContent: 'No matches at your branches.' })]
  } catch {
    return [createElement('p', { textContent: "The search didn't work. Enter the number instead." })]
  }
}

for (const input of document.querySelectorAll('[data-suggestions-url]')) {
  let timeoutId
  input.addEventListener('input', () => {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(async () => {
      const requestedValue = input.value
      const elements = await loadSuggestions(input)
      if (input.value === requestedValue) input.nextElementSibling.replaceChildren(...elements)
    }, DEBOUNCE_MILLISECONDS)
  })
}
