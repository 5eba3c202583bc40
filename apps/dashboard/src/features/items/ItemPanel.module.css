.notes {
  white-space: pre-wrap;
}
.actions {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: var(--spacing-sm);
  margin: calc(-1 * var(--spacing-sm)) 0 calc(-1 * var(--spacing-lg));
  padding: var(--spacing-sm) 0 var(--spacing-lg);
  background: var(--color-surface);
}
.actions > button:not(:last-child) {
  flex-grow: 1;
}
