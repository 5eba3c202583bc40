.rows {
  margin-top: var(--spacing-sm);
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-lg);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  min-height: 48px;
  padding: 0 14px;
  cursor: pointer;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.row:has(:checked) {
  background: var(--color-selected);
}

.name {
  margin-left: var(--spacing-xs);
  font-weight: 500;
}

.purpose {
  flex: 1;
}
