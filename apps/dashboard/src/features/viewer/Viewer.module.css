.mapAndTimeline {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  height: 100%;
}
.toolbar {
  position: absolute;
  inset: var(--spacing-lg) var(--spacing-lg) auto;
  z-index: 3;
  display: flex;
  gap: var(--spacing-sm);
  pointer-events: none;
}
.toolbar > * {
  pointer-events: auto;
}
.tools {
  display: flex;
  margin-right: auto;
}
.action {
  display: flex;
}
.replayNotice {
  position: absolute;
  bottom: 44px;
  left: var(--spacing-lg);
  z-index: 1;
  display: flex;
}
