.form {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 40rem;
}

.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px 16px;
}

:is(.fields, .field-messages, .suggestions):empty {
  display: none;
}

.fields > * {
  grid-column: 1 / -1;
}

.fields > h2:not(:first-child) {
  margin-top: 16px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field-label {
  display: flex;
  gap: 8px;
  align-items: baseline;
}

label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 500;
}

legend {
  margin-bottom: 6px;
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid #858c94;
  border-radius: 4px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

input[type='file'] {
  padding: 4px;
}

::file-selector-button {
  margin-right: 12px;
  padding: 7px 14px;
  border: 0;
  border-radius: 3px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

::placeholder {
  color: var(--text-secondary);
}

:is(input, select, textarea):focus-visible {
  outline: 2px solid var(--text);
  outline-offset: -1px;
}

textarea {
  min-height: 120px;
  resize: vertical;
  field-sizing: content;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
}

/* A list longer than the weekdays, such as a season's programs. */
.options:has(> .option:nth-child(8)) {
  flex-flow: column nowrap;
  max-height: 21rem;
  padding: 6px 12px;
  overflow-y: auto;
  border: 1px solid var(--outline);
  border-radius: 4px;
}

.options.nested {
  padding-left: 32px;
}

.option {
  display: flex;
  gap: 10px;
  align-items: center;
  flex-shrink: 0;
  max-width: 100%;
  min-height: 32px;
  padding-block: 4px;
  font-size: inherit;
  font-weight: 400;
}

.field .option input {
  flex: none;
  width: 1.125rem;
  min-height: 1.125rem;
  accent-color: var(--primary);
  outline-offset: 2px;
}

.hint {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 500;
}

.edit-conflict .notice p {
  margin-top: 4px;
  font-weight: 400;
}

.edit-conflict li {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: center;
  justify-content: space-between;
}

.stored-value {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 12px;
  align-items: end;
  padding: 14px;
  border-radius: 6px;
  background: var(--surface);
}

[data-add-row] {
  align-self: start;
}

.suggestions {
  border: 1px solid var(--outline);
  border-radius: 4px;
  box-shadow: 0 4px 16px rgb(0 0 0 / 10%);
}

.suggestions > * {
  display: block;
  width: 100%;
  padding: 8px 12px;
  text-align: left;
  outline-offset: -2px;
}

.suggestions button:hover {
  background: var(--surface);
}

.search {
  position: relative;
  width: min(100%, 18.125rem);
}

.search input {
  padding-right: 2.75rem;
}

.search button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 2.75rem;
  font-size: 1.125rem;
}

@media (width >= 37.5em) {
  /* Short values share a line. */
  .fields > .field:has(> :is([type='number'], [type^='date'], [type='time'], [inputmode='decimal'])) {
    grid-column: auto;
  }
}

@media (width < 37.5em) {
  .row {
    grid-template-columns: minmax(0, 1fr);
  }

  .row > .button {
    justify-self: end;
  }
}
