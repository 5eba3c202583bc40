.scrollArea {
  --row-inset: 20px;
  flex: 1 1 0;
  min-height: 128px;
  margin: calc(-1 * var(--spacing-xs)) -20px calc(-1 * var(--spacing-md));
  overflow-y: auto;
}
.list {
  position: relative;
}
.row {
  position: absolute;
  top: 0;
  width: 100%;
}
.row::after {
  position: absolute;
  inset: 0;
  border-bottom: 1px solid var(--color-border);
  content: "";
  pointer-events: none;
}
.row[aria-current="true"]::after {
  border-left: 4px solid var(--color-primary);
}
