.panel {
  position: absolute;
  top: 80px;
  z-index: 2;
  max-width: calc(50% - 20px);
  max-height: calc(100% - 96px);
  overflow-y: auto;
  /* A focused control scrolls clear of the header. */
  scroll-padding-top: 72px;
}
.left {
  left: var(--spacing-lg);
  width: 380px;
}
.right {
  right: var(--spacing-lg);
  width: 320px;
}
.header {
  position: sticky;
  top: 0;
  z-index: 1;
  /* Without a GPU, Chromium blanks part of the map for a fully opaque sticky layer. */
  border-radius: var(--radius-lg) var(--radius-lg) 0 0;
  background: var(--color-surface);
  gap: var(--spacing-md);
  padding: var(--spacing-md) var(--spacing-xs) var(--spacing-xs)
    var(--spacing-lg);
}
.body {
  padding: var(--spacing-xs) var(--spacing-lg) var(--spacing-lg);
}
.valueRow {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--spacing-sm);
  min-height: 44px;
  border-top: 1px solid var(--color-border);
}
.valueRow dt {
  flex: none;
}
.valueRow dd {
  display: flex;
  align-items: center;
  font-weight: 500;

  text-align: right;
}
.position {
  font-variant-numeric: tabular-nums;
}
.copyButton {
  margin: -2px -14px -2px -4px;
  color: var(--color-text-secondary);
}
.body > dl:last-child {
  margin-bottom: calc(-1 * var(--spacing-md));
}

/* Where there is room, the zoom buttons stay clear. */
@media (height >= 740px) {
  .right {
    max-height: calc(100% - 148px);
  }
}
