.import-progress {
  display: grid;
  gap: 14px;
  max-width: 640px;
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
