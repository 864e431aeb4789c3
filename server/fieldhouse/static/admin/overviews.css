/* Parts of the pages that summarize a day or a record. */

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.125rem, 1fr));
  gap: 12px;
  margin-bottom: 12px;
}

.tile,
.metric {
  padding: 16px 18px;
  border-radius: 6px;
  background: var(--surface);
  color: var(--text-secondary);
  font-weight: 500;
  text-decoration: none;
}

:is(.tile, .metric) strong {
  display: block;
  font: 700 2rem/1.25 Montserrat, sans-serif;
}

.tile.has-items,
.metric {
  background: var(--header);
  color: var(--on-header);
}

.tile.has-items strong {
  color: var(--accent);
}

.tile:hover {
  box-shadow: inset 0 -3px var(--accent);
}

.item-list {
  padding: 0;
  list-style: none;
}

.item-list li {
  padding: 11px 0;
  border-bottom: 1px solid var(--separator);
}

.item-list p {
  margin-top: 4px;
}

.person {
  display: flex;
  gap: 12px;
  align-items: center;
}

/* The colors match those of the household's people in the app. */
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 50%;
  color: #ffffff;
  font: 700 0.875rem Montserrat, sans-serif;

  &.color-0 { background: #0b6e99; }
  &.color-1 { background: #7a3e9d; }
  &.color-2 { background: #b93c0b; }
  &.color-3 { background: #2f6b3c; }
  &.color-4 { background: #a32463; }
  &.color-5 { background: #0f6b68; }
  &.color-6 { background: #8a5a00; }
  &.color-7 { background: #3b4ba8; }
  &.color-8 { background: #3f4e5c; }
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 16px;
}

.photos img {
  display: block;
  width: 12.5rem;
  height: 9.375rem;
  border-radius: 6px;
  object-fit: cover;
}
