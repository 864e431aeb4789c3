.add-menu {
  position: relative;
}

.add-menu summary {
  min-width: 5rem;
  cursor: pointer;
}

.add-menu nav {
  position: absolute;
  right: 0;
  z-index: 2;
  width: 10rem;
  margin-top: 4px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  background: var(--background);
  box-shadow: 0 4px 16px rgb(0 0 0 / 10%);
}

.add-menu a {
  display: block;
  padding: 11px 16px;
  color: var(--text);
  text-decoration: none;
}

.add-menu a:hover {
  background: var(--surface);
}

.next-period .icon {
  rotate: 180deg;
}

.calendar-entry {
  display: block;
  padding: 3px 7px;
  overflow: hidden;
  border: 1px solid var(--hue);
  border-radius: 4px;
  background: var(--hue);
  color: #ffffff;
  font-size: 0.8125rem;
  line-height: 1.25;
  text-decoration: none;
}

.calendar-entry:hover {
  filter: brightness(1.12);
}

.calendar-entry > * {
  display: block;
}

.calendar-entry span {
  font-size: 0.75rem;
}

.calendar-entry.draft {
  border-style: dashed;
  background: color-mix(in srgb, var(--hue) 16%, var(--background));
  color: var(--text);
}

.calendar-entry.aquatics {
  --hue: #0b6e99;
}

.calendar-entry.sports {
  --hue: #b93c0b;
}

.calendar-entry.fitness {
  --hue: #3f4e5c;
}

.calendar-entry.mind_body {
  --hue: #0f6b68;
}

.calendar-entry.cycling {
  --hue: #3b4ba8;
}

.calendar-entry.dance {
  --hue: #a32463;
}

.calendar-entry.camps {
  --hue: #2f6b3c;
}

.calendar-entry.arts {
  --hue: #8a5a00;
}

.calendar-entry.community {
  --hue: #7a3e9d;
}

.calendar-entry.rental {
  --hue: #5f666d;
}

.day-calendar {
  --minute: 0.085rem;
  --heading-height: 3.5rem;
  display: flex;
  align-items: start;
  /* Keeps the headings and the horizontal scrollbar in view. */
  max-height: max(28rem, 100dvh - 19rem);
  overflow: auto;
  isolation: isolate;
}

.calendar-hours {
  position: sticky;
  left: 0;
  z-index: 2;
  flex: 0 0 3.5rem;
  padding-top: calc(var(--heading-height) - 9px);
  background: var(--background);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  padding-bottom: 9px;
}

.calendar-hours span {
  display: block;
  height: calc(60 * var(--minute));
}

.calendar-column {
  display: flex;
  flex: 1 0 max(5.25rem, 3.125rem + 5.3125rem * var(--tracks, 1));
  flex-direction: column;
  min-width: 0;
}

/* The columns can overflow, so the spaces in use come first. */
.calendar-column[data-tracks='0'] {
  order: 1;
}

.calendar-column h2 {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--background);
  align-content: center;
  height: var(--heading-height);
  padding: 0 4px;
  overflow: hidden;
  font: 500 0.875rem/1.2 Roboto, sans-serif;
  text-align: center;
}

.calendar-column h2 small {
  display: block;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 400;
}

.calendar-slots {
  position: relative;
  height: calc(var(--hours) * 60 * var(--minute));
  overflow: hidden;
  border-left: 1px solid var(--separator);
  background: linear-gradient(var(--separator) 1px, transparent 0) 0 0 / 100% calc(60 * var(--minute));
}

.calendar-slots > * {
  position: absolute;
  top: calc(var(--start) * var(--minute) + 1px);
  left: calc(100% * var(--track, 0) / var(--tracks) + 1px);
  width: calc(100% / var(--tracks) - 2px);
  height: calc(var(--duration) * var(--minute) - 1px);
  outline-offset: -2px;
}

.calendar-slots strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.calendar-closure {
  background: repeating-linear-gradient(135deg, var(--separator) 0 2px, transparent 2px 10px);
}

.week-calendar {
  min-width: 56.25rem;
  table-layout: fixed;
}

.week-calendar :is(th, td) {
  padding: 8px 3px;
  vertical-align: top;
  white-space: normal;
}

.week-calendar th a {
  color: var(--text);
  text-decoration: none;
}

.week-calendar th [aria-current] {
  color: var(--link);
}

.week-calendar td > * {
  margin-bottom: 3px;
}

@media (width < 37.5em) {
  /* components.css stacks the cells, so each space lists only the days that have an entry. */
  .table .week-calendar {
    min-width: 0;

    tbody th {
      grid-column: 1 / -1;
      padding: 0;
      border: 0;
      color: var(--text);
    }

    td:not(:has(*)),
    tbody tr:not(:has(td > *)) {
      display: none;
    }
  }
}

@media print {
  .day-calendar {
    max-height: none;
  }
}
