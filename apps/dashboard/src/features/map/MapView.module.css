.mapView {
  position: relative;
  display: flex;
  height: 100%;
  min-height: 0;
  overflow: hidden;
  isolation: isolate;
}
.mapView .container {
  position: absolute;
  inset: 0;
  font: inherit;
  isolation: isolate;
}
.sceneCanvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}
.container canvas:focus-visible {
  outline-offset: -2px;
}

/* With the keyboard, Enter clicks at this mark. */
.container:has(canvas:focus-visible)::after {
  position: absolute;
  inset: calc(50% - 10px);
  border: 2px solid var(--color-location);
  border-radius: var(--radius-full);
  box-shadow: 0 0 0 2px var(--color-surface);
  content: "";
  pointer-events: none;
}

.footer {
  position: absolute;
  bottom: var(--spacing-md);
  left: var(--spacing-lg);
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  max-width: calc(100% - 192px);
  padding: var(--spacing-xs) 10px;
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font: var(--font-caption);
  font-weight: 400;
}
.scale {
  display: flex;
  flex: none;
  align-items: baseline;
  gap: 6px;
  color: var(--color-text);
  font-weight: 500;
}
.scaleBar {
  height: 7px;
  border: 2px solid;
  border-top: 0;
}
.zoomButtons {
  position: absolute;
  right: var(--spacing-lg);
  bottom: var(--spacing-md);
  display: flex;
}
