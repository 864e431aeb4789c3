.spots {
  padding-top: 14px;
}

.spots .occupancy {
  display: flex;
  flex-direction: column-reverse;
  align-items: stretch;
  margin-bottom: 8px;
  font: 700 1.5rem Montserrat, sans-serif;
}

.spots .occupancy progress {
  width: 100%;
}

.cover-photo {
  width: 100%;
  margin-top: 14px;
  border-radius: 6px;
  aspect-ratio: 16 / 9;
  object-fit: cover;
}

.date-filter {
  display: flex;
  gap: 8px;
  align-items: center;
}

.form:has(.preview, .wide-field) {
  max-width: 60rem;
}

.form:has(.preview) > :not(.preview) {
  max-width: 40rem;
}

.preview {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  scroll-margin-top: 24px;
}

.preview > .buttons {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  background: var(--background);
}

.preview-totals {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 16px;
  padding: 20px 24px;
  border-radius: 6px;
  background: var(--header);
  color: var(--on-header);
}

.preview-totals div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
}

.preview-totals dt {
  color: var(--on-header-secondary);
  font-size: 0.875rem;
}

.preview-totals dd {
  font: 700 1.875rem Montserrat, sans-serif;
}

.preview-totals div:first-child dd {
  color: var(--accent);
}

.preview .conflict {
  color: var(--error);
}

.selection-buttons {
  display: flex;
  gap: 20px;
}

.selection-buttons button {
  min-height: 32px;
  color: var(--link);
  font-weight: 500;
}

.row .options {
  column-gap: 12px;
}

/* Only a choice question has choices, and there they are not optional. */
[for^='questions-'][for$='-options'] + .hint,
.row:not(:has([value='choice']:checked)) .field:has(> [name^='questions-'][name$='-options']) {
  display: none;
}

@media (width >= 37.5em) {
  /* The start begins a line, so that the end is beside it. */
  .form .fields > .field:has(> [name='start_time']) {
    grid-column: 1;
  }

  .row .field:has(> [name^='extras-']) {
    grid-column: auto;
  }
}

.artwork-options {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
  gap: 12px 16px;
  margin-top: 12px;
}

.artwork-options label {
  cursor: pointer;
}

.artwork-options svg {
  display: block;
  width: 100%;
  border-radius: 6px;
}

.artwork-options label:has(:checked) svg {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}
