.dropZone {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--spacing-xs);
  padding: 20px var(--spacing-xs);
  border: 2px dashed var(--color-border-strong);
  border-radius: var(--radius-lg);
  background: var(--color-background);
  text-align: center;
  cursor: pointer;
}

.dropZone:hover,
.dragging {
  border-color: var(--color-primary);
  background: var(--color-selected);
}

.dropZone:has(:focus-visible) {
  outline: 2px solid var(--color-location);
  outline-offset: 2px;
}

.prompt {
  font-weight: 500;
}

.file.file {
  padding: var(--spacing-sm) 0 var(--spacing-sm) 14px;
  overflow-wrap: anywhere;
}

.success {
  color: var(--color-success);
}

.warning {
  color: var(--color-warning);
}

.layers.layers {
  max-height: 228px;
  overflow-y: auto;
}

.layer {
  display: flex;
}

.layer + .layer {
  border-top: 1px solid var(--color-border);
}

.active {
  background: var(--color-selected);
}

.include {
  display: grid;
  flex: 0 0 52px;
  place-items: center;
  cursor: pointer;
}

.layer .layerButton {
  min-width: 0;
  padding-inline: 0 var(--spacing-md);
  outline-offset: -2px;
}

.previewNotice {
  position: absolute;
  top: var(--spacing-lg);
  left: var(--spacing-lg);
  z-index: 3;
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  height: 48px;
  padding: 0 var(--spacing-lg);
}
