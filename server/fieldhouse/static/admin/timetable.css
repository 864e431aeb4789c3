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

.row .options {
  column-gap: 12px;
}

/* Only a choice question has choices, and there they are not optional. */
[for^='questions-'][for$='-options'] + .hint,
.row:not(:has([value='choice']:checked)) .field:has(> [name^='questions-'][name$='-options']) {
  display: none;
}

@media (width >= 600px) {
  /* The start begins a line, so that the end is beside it. */
  .form .fields > .field:has(> [name='start_time']) {
    grid-column: 1;
  }

  .row .field:has(> [name^='extras-']) {
    grid-column: auto;
  }
}
