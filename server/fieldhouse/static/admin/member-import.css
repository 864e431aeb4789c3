.import-progress {
  display: grid;
  gap: 14px;
  max-width: 40rem;
}

.import-progress progress {
  height: 12px;
  border-radius: 6px;
  color: var(--accent);
}

.import-progress progress:indeterminate {
  background: linear-gradient(currentcolor, currentcolor) 0 / 25% no-repeat var(--separator);
}

@media (prefers-reduced-motion: no-preference) {
  /* One cycle lasts as long as the page's refresh interval. */
  .import-progress progress:indeterminate {
    animation: import-progress 1s ease-in-out infinite alternate;
  }
}

@keyframes import-progress {
  to {
    background-position: 100%;
  }
}

.section:has(> .import-mapping) {
  grid-column: 1 / -1;
}

.import-mapping {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(13.75rem, 1fr));
  gap: 20px;
  align-items: start;
  padding: 16px 0;
}

.import-mapping > .field {
  grid-column: auto;
}
