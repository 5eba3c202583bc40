.quote {
  padding: var(--spacing-sm) var(--spacing-md);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  color: var(--color-text);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
