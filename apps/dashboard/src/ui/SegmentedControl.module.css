.field {
  position: relative;
  display: grid;
  gap: var(--spacing-sm);
}
.track {
  display: flex;
  padding: 3px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-lg);
  background: var(--color-surface-muted);
}
.segment {
  position: relative;
  display: grid;
  flex: 1 0 auto;
  place-items: center;
  min-width: 52px;
  min-height: 40px;
  padding: 0 var(--spacing-sm);
  border-radius: var(--radius-md);
  font: var(--font-control);
  white-space: nowrap;
}
.segment input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
.segment:has(:checked) {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
[data-theme="dark"] .segment:has(:checked) {
  background: var(--color-selected);
  box-shadow: inset 0 0 0 2px var(--color-primary);
  color: var(--color-primary);
}
