/* The reports' tabs are pills. */
.tabs {
  gap: 8px;
  border: 0;
}

.tabs a {
  padding: 10px 16px;
  border: 1px solid var(--outline);
  border-radius: 1.375rem;
  color: var(--text);
}

.tabs a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  box-shadow: none;
}

.report-filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  align-items: start;
}

.report-filters .field {
  flex: 1 1 8.25rem;
  max-width: 12.5rem;
}

/* The margin is the height of a field's label. */
.report-filters .button {
  margin-top: calc(1.27rem + 6px);
}

.report-filters nav {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  gap: 0 20px;
  margin: -4px 0 -16px;
}

.report-filters nav a {
  padding: 12px 0;
  font-size: 0.875rem;
  font-weight: 500;
}

.report-filters nav [aria-current] {
  color: var(--text);
  text-decoration: none;
}

.report-metrics {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
  padding: 20px clamp(16px, 3vw, 24px);
  border-radius: 6px;
  background: var(--header);
  color: var(--on-header);
  print-color-adjust: exact;
}

.report-metrics div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
}

.report-metrics dt {
  color: var(--on-header-secondary);
}

.report-metrics dd {
  font-family: Montserrat, sans-serif;
  font-size: clamp(1.25rem, 2.8vw, 2.25rem);
  font-weight: 700;
  line-height: 1.25;
}

.report-metrics div:first-child dd {
  color: var(--accent);
}

.report-chart {
  container-type: inline-size;
}

.report-chart figcaption {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: baseline;
  margin-bottom: 12px;
  font-size: 0.8125rem;
}

.report-chart h2 {
  margin-right: auto;
}

.report-chart svg {
  display: block;
  fill: none;
}

.report-chart text {
  fill: var(--text-secondary);
  font-size: 12px;
}

.report-chart .x text {
  text-anchor: middle;
}

.report-chart .y text {
  text-anchor: end;
}

.report-chart :is(.vertical .y, .horizontal .x) .guides path {
  stroke: var(--separator);
}

.report-chart .bar rect {
  fill: var(--series);
  stroke: var(--background);
}

.report-chart .bar:hover {
  opacity: 0.75;
}

.report-chart .narrow {
  display: none;
  max-width: 25rem;
}

.report-table tfoot {
  font-weight: 500;
}

.swatch {
  display: inline-block;
  width: 11px;
  height: 11px;
  margin-right: 7px;
  border-radius: 2px;
  background: var(--series);
  print-color-adjust: exact;
}

.color-primary,
.color-memberships {
  --series: var(--primary);
}

.color-accent,
.color-day_passes {
  --series: var(--accent);
}

.color-muted,
.color-other {
  --series: light-dark(#a9b0b7, #6b737b);
}

.color-blue,
.color-aquatics {
  --series: light-dark(#0b6e99, #4db2de);
}

.color-purple,
.color-community {
  --series: light-dark(#7a3e9d, #bd8adb);
}

.color-green,
.color-camps {
  --series: light-dark(#2f6b3c, #6dbb7e);
}

.color-sports {
  --series: light-dark(#b93c0b, #e0703f);
}

.color-fitness {
  --series: light-dark(#3f4e5c, #93a7ba);
}

.color-mind_body {
  --series: light-dark(#0f6b68, #4cbfba);
}

.color-cycling {
  --series: light-dark(#3b4ba8, #8f9cf0);
}

.color-dance {
  --series: light-dark(#a32463, #ea7fb3);
}

.color-arts {
  --series: light-dark(#8a5a00, #d9a441);
}

.color-events {
  --series: light-dark(#b88a00, #f2d16b);
}

.color-rentals {
  --series: light-dark(#8c6f5a, #c4a88f);
}

@container (width < 42.5em) {
  .report-chart h2 {
    flex-basis: 100%;
  }

  .report-chart .wide {
    display: none;
  }

  .report-chart .narrow {
    display: block;
  }
}

@media (width < 37.5em) {
  .report-filters .field {
    max-width: none;
  }

  .report-filters :is(.field:first-child, .button) {
    flex-basis: 100%;
    margin-top: 4px;
  }

  main .table.report-table table tr {
    grid-template-columns: repeat(3, minmax(0, 1fr));
    column-gap: 8px;
  }
}

@media (width >= 62.5em) {
  .report-metrics {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }
}

@media print {
  .report-filters {
    display: none;
  }
}
