* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: grid;
  gap: 44px;
  padding: 24px 20px;
  background: var(--header) url('track.svg') right bottom / 390px no-repeat;
  color: var(--on-header);
  font-family: Montserrat, sans-serif;
  font-weight: 700;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

h1 {
  /* Keeps the text clear of the artwork's orange lane. */
  padding-right: 80px;
  font-size: 1.5rem;
  line-height: 1.25;
}

main,
form {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

main {
  flex: 1;
  padding: 28px 20px 0;
}

footer {
  padding: 28px 20px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

label {
  font-size: 0.875rem;
  font-weight: 500;
}

.control {
  display: flex;
  border: 1px solid var(--text-secondary);
  border-radius: 4px;
}

.control:has(input:focus) {
  outline: 2px solid var(--text);
  outline-offset: -1px;
}

.control:has(input[aria-invalid]) {
  border-color: var(--error);
  outline-color: var(--error);
}

.control:has(input[readonly]) {
  border-color: var(--surface);
  background: var(--surface);
}

input,
button {
  border: 0;
  border-radius: 4px;
  background: none;
  color: inherit;
  font: inherit;
}

input {
  flex: 1;
  width: 0;
  min-height: 50px;
  padding: 0 14px;
  text-overflow: ellipsis;
}

input:focus-visible {
  outline: none;
}

.control button,
.link {
  color: var(--link);
  font-weight: 500;
  cursor: pointer;
}

.control button {
  padding: 0 14px;
  font-size: 0.875rem;
}

.link {
  align-self: center;
  margin-top: -8px;
  padding: 10px 12px;
  text-align: center;
  text-decoration: none;
}

.link:hover {
  text-decoration: underline;
}

.button {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  margin-top: 4px;
  padding: 12px 20px;
  border-radius: 4px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

a:active,
button:active {
  opacity: 0.7;
}

form[aria-busy='true'] .button::before {
  width: 1rem;
  height: 1rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  content: '';
}

.hint {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
}

.alert {
  padding: 12px 14px;
  border-radius: 6px;
  background: var(--error-container);
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 500;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: no-preference) {
  form[aria-busy='true'] .button::before {
    animation: spin 0.8s linear infinite;
  }
}

@media (min-width: 37.5em) {
  html {
    background: var(--surface);
  }

  body {
    width: 27.5rem;
    min-height: 0;
    margin: 10vh auto;
    border-radius: 6px;
    box-shadow: 0 4px 24px rgb(0 0 0 / 12%);
  }

  header {
    border-radius: 6px 6px 0 0;
  }
}
