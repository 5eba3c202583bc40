.row {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  width: 100%;
  min-height: 64px;
  padding: var(--spacing-sm) var(--row-inset, var(--spacing-lg));
  text-align: left;
}
.row + .row {
  border-top: 1px solid var(--color-border);
}
.row:focus-visible {
  outline-offset: -2px;
}
.row:is(button, label):hover:not(.selected) {
  background: var(--color-background);
  cursor: pointer;
}
.selected {
  background: var(--color-selected);
}
.texts {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1px;
  min-width: 0;
}
.texts .title {
  font-weight: 500;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-md);
  background: var(--color-surface-muted);
}
