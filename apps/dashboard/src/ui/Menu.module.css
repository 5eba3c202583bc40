.menu {
  z-index: 10;
  min-width: 240px;
  padding: var(--spacing-sm);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
  box-shadow: var(--elevation-floating);
  color: var(--color-text);
  font: var(--font-body);
  outline: none;
}
.header {
  margin-bottom: var(--spacing-sm);
  padding: var(--spacing-sm) var(--spacing-md) var(--spacing-md);
  border-bottom: 1px solid var(--color-border);
}
.action {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  min-height: 48px;
  padding: 0 var(--spacing-md);
  border-radius: var(--radius-md);
  cursor: pointer;
}
.action[data-highlighted] {
  background: var(--color-surface-muted);
  outline: none;
}
.destructive {
  color: var(--color-danger);
}
