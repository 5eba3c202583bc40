/* "Letter" and "Tabloid" need more width than "A4". */
.pageSizes [role="radiogroup"] {
  display: flex;
}

.pageSizes label {
  flex: 1 1 auto;
  min-width: 0;
  padding-inline: 0;
}

.checkboxes {
  display: grid;
  grid-template-columns: 1fr 1fr;
  column-gap: var(--spacing-sm);
  margin-top: var(--spacing-xs);
}

.checkboxes label {
  min-height: 44px;
}

.preview {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  height: 100%;
  background: color-mix(
    in srgb,
    var(--color-border) 70%,
    var(--color-background)
  );
}

.toolbar {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  padding: 20px 40px 0;
}

.toolbar > :first-child {
  flex: 1;
}

.zoom {
  display: flex;
}

.stage {
  display: grid;
  padding: var(--spacing-md) 40px 40px;
  overflow: auto;
  container-type: size;
}

/* Paper is white in both themes. */
.sheet {
  width: calc(min(100cqw, 100cqh * var(--aspect-ratio)) * var(--zoom));
  margin: 0 auto;
  background: white;
  box-shadow: 0 1px 4px var(--color-shadow);
  font-kerning: none;
  stroke-linejoin: round;
  text-rendering: geometricPrecision;
  user-select: none;
}

.frame {
  fill: transparent;
  cursor: grab;
  touch-action: none;
}

.frame:active {
  cursor: grabbing;
}

.frame:focus:not(:focus-visible) {
  outline: none;
}

.notices {
  position: absolute;
  bottom: var(--spacing-md);
  left: 40px;
  display: grid;
  gap: var(--spacing-sm);
  pointer-events: none;
}
