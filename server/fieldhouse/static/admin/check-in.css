.scan-form {
  position: relative;
  font-size: 1.1875rem;
}

.scan-form .icon {
  position: absolute;
  top: 1.0625rem;
  left: 1.125rem;
  color: var(--text-secondary);
  font-size: 1.5rem;
}

.scan-form input {
  height: 4rem;
  padding-left: 3.875rem;
  text-overflow: ellipsis;
  border: 2px solid var(--text);
  font-size: inherit;
}

.check-in {
  display: grid;
  gap: 36px;
  align-items: start;
}

.check-in-result {
  display: grid;
  gap: 16px;
}

.check-in-result section {
  margin-top: 8px;
}

.result-card {
  display: flex;
  flex-wrap: wrap;
  gap: 24px;
  align-items: center;
  padding: 28px;
  border-radius: 6px;
  background: var(--surface);
  font-size: 1.125rem;
  overflow-wrap: anywhere;
}

.result-card > div {
  flex: 1 1 12.5rem;
}

.result-card.admitted {
  background: #1e6b2f;
  color: #ffffff;
}

.result-card.denied {
  background: #b3261e;
  color: #ffffff;
}

.result-card.outdated {
  opacity: 0.25;
}

.result-card h2 {
  font-size: 2.25rem;
  line-height: 1.25;
}

.result-status {
  display: flex;
  gap: 8px;
  align-items: center;
  font:
    700 1.125rem Montserrat,
    sans-serif;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.result-reason {
  font-size: 1.5rem;
  font-weight: 500;
}

.door-alert {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  align-items: center;
  padding: 16px 18px;
  border-radius: 6px;
}

.door-alert .icon {
  font-size: 1.375rem;
}

.door-alert p {
  flex: 1 1 11.25rem;
}

.door-alert :is(strong, a) {
  display: block;
  color: inherit;
  font-size: 1.1875rem;
  font-weight: 500;
}

.door-list,
.hour-chart {
  padding: 0;
  list-style: none;
}

.door-list li {
  display: flex;
  gap: 14px;
  align-items: center;
  padding: 12px 0;
  border-bottom: 1px solid var(--separator);
  font-size: 1rem;
}

.door-list.people li {
  min-height: 69px;
}

.door-list li > div {
  flex: 1;
  overflow-wrap: anywhere;
}

.door-list a {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.hour-chart {
  display: flex;
  gap: 6px;
  margin-top: 16px;
  text-align: center;
}

.hour-chart li {
  flex: 1;
  min-width: 0;
  max-width: 4.5rem;
}

.hour-chart svg {
  width: 100%;
  height: 8.25rem;
  border-bottom: 1px solid var(--separator);
  fill: var(--primary);
}

.hour-chart li:last-child svg {
  fill: var(--accent);
}

@media (width >= 68.75em) {
  .check-in {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}
