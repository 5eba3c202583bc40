.cells {
  position: relative;
  display: flex;
  gap: 6px;
}
.cells input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
}
.cell {
  display: grid;
  flex: 1;
  place-items: center;
  height: 56px;
  border-radius: var(--radius-md);
  box-shadow: inset 0 0 0 1.5px var(--color-border-strong);
  font: var(--font-title);
}
.cell:nth-child(4) {
  margin-right: var(--spacing-sm);
}
.invalid .cell {
  box-shadow: inset 0 0 0 2px var(--color-warning);
}
.cells:focus-within .cursor {
  background: var(--color-selected);
  box-shadow: inset 0 0 0 2px var(--color-primary);
}
