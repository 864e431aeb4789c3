.buttons,
.toolbar,
.chips,
.pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}

.section > .pagination {
  margin-block: 12px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  vertical-align: middle;
  fill: currentcolor;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 18px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  background: var(--background);
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}

.button:hover,
.chips a:hover {
  border-color: var(--text);
}

.button:active,
.button.primary:hover {
  opacity: 0.8;
}

.button.destructive {
  --primary: var(--error);
  color: var(--error);
}

.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

td .button {
  min-height: 32px;
  padding: 4px 12px;
  font-size: 0.875rem;
  white-space: nowrap;
}

.tag {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--surface);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}

.notice {
  padding: 12px 16px;
  border-radius: 6px;
  background: var(--surface);
  font-weight: 500;
}

.success {
  background: var(--success-container);
  color: var(--success);
}

.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.danger {
  background: var(--error-container);
  color: var(--error);
}

.toolbar {
  gap: 12px 28px;
}

.chips {
  gap: 6px;
}

.chips a {
  padding: 7px 14px;
  border: 1px solid var(--outline);
  border-radius: 1.25rem;
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}

.chips [aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.section > header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  align-items: baseline;
  padding-bottom: 10px;
  border-bottom: 2px solid var(--text);
}

.section > header h2,
.pagination p {
  margin-right: auto;
}

.section > header a {
  font-weight: 500;
  text-decoration: none;
}

.section > :is(.prose, .buttons, .notice) {
  margin-top: 14px;
}

.table {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 11px 12px;
  border-bottom: 1px solid var(--separator);
  text-align: left;
}

:is(th, td):first-child {
  padding-left: 0;
}

:is(th, td):last-child {
  padding-right: 0;
}

th {
  color: var(--text-secondary);
  font: 700 0.6875rem Montserrat, sans-serif;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  white-space: nowrap;
}

small {
  display: block;
  font-size: 0.8125rem;
}

small,
dt,
.empty-text,
.empty-state p,
.pagination p {
  color: var(--text-secondary);
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.numeric,
.nowrap {
  white-space: nowrap;
}

.record-link {
  color: var(--text);
  font-weight: 500;
  text-decoration-color: var(--outline);
}

.record-link:hover,
.back-link:hover,
.section > header a:hover {
  color: var(--link);
  text-decoration: underline;
}

.detail-list {
  max-width: 47.5rem;
}

.detail-list div {
  display: grid;
  grid-template-columns: min(38%, 12.5rem) minmax(0, 1fr);
  gap: 12px;
  padding: 11px 0;
  border-bottom: 1px solid var(--separator);
}

dd,
.prose {
  white-space: pre-line;
}

.prose {
  max-width: 68ch;
  font-size: 1rem;
}

.empty-text {
  padding: 16px 0;
}

.empty-state {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 72px 20px;
  border-radius: 6px;
  background: var(--surface);
  text-align: center;
}

.occupancy {
  display: inline-flex;
  gap: 10px;
  align-items: center;
  white-space: nowrap;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--separator);
  color: var(--primary);
  appearance: none;
}

.occupancy progress {
  width: 4.5rem;
}

progress.full {
  color: var(--accent);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: currentcolor;
}

progress::-moz-progress-bar {
  background: currentcolor;
}

@media (width < 37.5em) {
  .occupancy progress {
    display: none;
  }

  /* Wrapped tabs and filters would fill the first screen, so each group scrolls sideways. */
  main :is(.tabs, .chips) {
    flex-wrap: nowrap;
    max-width: calc(100% + 20px);
    margin-right: -20px;
    padding-right: 20px;
    overflow-x: auto;
    white-space: nowrap;
    scrollbar-width: none;

    a {
      outline-offset: -2px;
    }
  }

  .page-header .buttons {
    max-width: 100%;
  }

  th,
  td {
    padding-inline: 6px;
  }

  .table .nowrap {
    white-space: normal;
  }

  /* A row with four columns or a checkbox doesn't fit, so it becomes a block of labelled cells. */
  .table:has(th:nth-child(4), td [type='checkbox']) {
    thead,
    td:empty {
      display: none;
    }

    tr {
      display: grid;
      grid-auto-flow: dense;
      grid-template-columns: repeat(2, minmax(0, 1fr));
      gap: 8px 16px;
      padding: 14px 0;
      border-bottom: 1px solid var(--separator);
    }

    td {
      padding: 0;
      border: 0;
      text-align: left;
      white-space: normal;
    }

    td:is(:first-child, .email) {
      grid-column: 1 / -1;
    }

    td:not(:first-child)::before {
      display: block;
      color: var(--text-secondary);
      font-size: 0.75rem;
      content: attr(data-label);
    }
  }
}

.portrait {
  display: grid;
  flex: none;
  place-items: center;
  width: 7.5rem;
  height: 7.5rem;
  border-radius: 50%;
  background: #ffffff;
  color: #111315;
  font:
    700 2.5rem Montserrat,
    sans-serif;
}

.section > .portrait {
  margin-top: 14px;
}
