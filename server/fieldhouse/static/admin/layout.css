:root {
  --accent: #ff6a2b;
  --on-header-secondary: #a9b0b7;
  --header-surface: #262a2e;
  --separator: light-dark(#e4e6e8, #2f3438);
  --outline: light-dark(#c9cdd2, #4a5157);
  --success: light-dark(#1e6b2f, #8fd9a0);
  --success-container: light-dark(#e3f3e6, #17331e);
  --warning: light-dark(#7a4b00, #f5c56b);
  --warning-container: light-dark(#fff1d6, #3a2c0e);
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.45 Roboto, sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
.brand {
  font-family: Montserrat, sans-serif;
  font-weight: 700;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.0625rem;
}

a {
  color: var(--link);
  text-underline-offset: 3px;
}

strong {
  font-weight: 500;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  min-width: 0;
  max-width: 82.5rem;
  padding: 32px 40px 64px;
}

.skip-link {
  position: absolute;
  z-index: 2;
  padding: 12px 20px;
  background: var(--background);
}

.skip-link:not(:focus) {
  translate: 0 -120%;
}

.brand {
  display: flex;
  gap: 10px;
  align-items: center;
  color: var(--on-header);
  font-size: 1rem;
  letter-spacing: 0.06em;
  text-decoration: none;
  text-transform: uppercase;
}

.sidebar {
  --link: var(--accent);
  display: flex;
  background: var(--header);
  color: var(--on-header);
  color-scheme: dark;
}

.sidebar .brand,
.menu-button {
  padding: 20px 24px;
}

#menu {
  padding: 0;
  border: 0;
  background: var(--header);
  color: inherit;
}

.sidebar nav {
  flex: 1;
  padding-bottom: 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.sidebar nav a {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  padding: 5px 24px;
  color: #c9cdd2;
  font-weight: 500;
  text-decoration: none;
  outline-offset: -2px;
}

.sidebar nav a:is(:hover, [aria-current]) {
  background: var(--header-surface);
  color: var(--on-header);
}

.sidebar [aria-current] {
  box-shadow: inset 3px 0 var(--accent);
}

.account {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  padding: 12px 24px;
  border-top: 1px solid var(--header-surface);
}

.account strong {
  width: 100%;
}

.account :is(a, button) {
  padding: 3px 0;
  color: var(--on-header-secondary);
  font-size: 0.8125rem;
  text-decoration: none;
}

.account :is(a, button):hover {
  color: var(--on-header);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 24px;
  align-items: center;
  justify-content: space-between;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 28px;
  margin-top: -8px;
  border-bottom: 1px solid var(--separator);
}

.tabs a {
  padding: 11px 0;
  color: var(--text-secondary);
  font-weight: 500;
  text-decoration: none;
}

.tabs a:is(:hover, [aria-current]) {
  color: var(--text);
}

.tabs [aria-current] {
  box-shadow: inset 0 -3px var(--accent);
}

.subtitle {
  margin-top: 6px;
  color: var(--text-secondary);
}

.subtitle .tag {
  margin-right: 6px;
}

:is(.subtitle, .buttons):empty {
  display: none;
}

.back-link {
  display: inline-flex;
  gap: 2px;
  align-items: center;
  margin: 0 0 6px -4px;
  font-weight: 500;
  text-decoration: none;
}

/* A main column beside a narrower one. Each column is a .stack. */
.columns,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 36px 48px;
  align-content: start;
}

body:has(.card-page) {
  background: var(--surface);
}

.card-page {
  gap: 0;
  align-self: start;
  max-width: 27.5rem;
  margin: 10vh auto;
  padding: 0;
  overflow: hidden;
  border-radius: 6px;
  background: var(--background);
  box-shadow: 0 4px 24px rgb(0 0 0 / 12%);
}

.card-page > * {
  padding: 28px 24px;
}

.card-page header {
  display: grid;
  gap: 44px;
  background: var(--header) url('../track.svg') right bottom / 390px no-repeat;
  color: var(--on-header);
}

.card-page h1 {
  font-size: 1.5rem;
}

@media (width >= 75em) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 21rem;
  }

  .columns > :nth-child(2) .detail-list div {
    grid-template-columns: 6.5rem minmax(0, 1fr);
  }
}

@media screen and (width >= 50em) {
  body:has(.sidebar) {
    background: linear-gradient(to right, var(--header) 14.5rem, var(--background) 0);
  }

  .sidebar {
    position: sticky;
    top: 0;
    flex: 0 0 14.5rem;
    flex-direction: column;
    min-width: 0;
    height: 100dvh;
  }

  .menu-button {
    display: none;
  }

  #menu {
    display: contents;
  }
}

@media (width < 50em) {
  body:has(.sidebar) {
    flex-direction: column;
  }

  main {
    padding: 24px 20px 48px;
  }

  .menu-button {
    display: flex;
    gap: 8px;
    align-items: center;
    margin-left: auto;
    padding-left: 0;
  }

  #menu {
    width: 16.25rem;
    height: 100dvh;
  }
}

@media print {
  .sidebar,
  main :is(.buttons, .tabs, .toolbar, .back-link) {
    display: none;
  }
}
