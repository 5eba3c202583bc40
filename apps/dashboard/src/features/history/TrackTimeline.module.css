.timeline {
  display: flex;
  flex-direction: column;
  gap: var(--spacing-md);
  padding: 14px var(--spacing-xl);
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}
/* The loading state has the chart's height, so that the map does not resize when tracks arrive. */
.timeline:has(.chart, .loading) {
  height: 220px;
  padding-bottom: var(--spacing-sm);
}
.timeline .playButton {
  width: 56px;
  height: 56px;
  border-radius: var(--radius-full);
}
.clock {
  flex: 1;
  min-width: 0;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.clock p {
  font-variant-numeric: inherit;
}
.chart {
  --name-width: 72px;
  position: relative;
  display: grid;
  flex: 1;
  grid-template-rows: 32px minmax(0, 1fr) 20px;
  min-height: 0;
  margin-top: -6px;
  container-type: size;
}
.wideNames {
  --name-width: 150px;
}
.slider {
  position: relative;
  margin-left: var(--name-width);
}
.slider::before {
  position: absolute;
  inset: 12px 0;
  border-radius: var(--radius-full);
  background: linear-gradient(
    to right,
    var(--color-primary) var(--progress),
    var(--color-border) 0
  );
  content: "";
}
.slider input {
  position: absolute;
  inset: -8px;
  z-index: 2;
  width: calc(100% + 16px);
  height: 44px;
  cursor: pointer;
  opacity: 0;
}
.playhead {
  position: absolute;
  top: 1px;
  left: calc(var(--progress) - 1px);
  z-index: 1;
  width: 2px;
  height: calc(100cqh - 22px);
  background: var(--color-text);
  pointer-events: none;
}
.playhead::before {
  position: absolute;
  left: -14px;
  width: 30px;
  height: 30px;
  border: 3px solid var(--color-readout);
  border-radius: var(--radius-full);
  background: var(--color-accent);
  content: "";
}
.slider input:focus-visible + .playhead::before {
  outline: 2px solid var(--color-location);
  outline-offset: 2px;
}

/* The scrollbar takes the margin, so that the lanes stay aligned with the slider. */
.lanes {
  display: grid;
  grid-auto-rows: minmax(16px, 22px);
  margin-right: -20px;
  overflow: hidden auto;
  scrollbar-width: thin;
}
.lanes li {
  display: grid;
  grid-template-columns: var(--name-width) 1fr;
  align-items: center;
  width: 100cqw;
}
.lanes button {
  overflow: hidden;
  font: var(--font-caption);
  outline-offset: -2px;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.lanes li:has([aria-pressed="true"]) {
  background: var(--color-selected);
}
.lane {
  position: relative;
  height: 1px;
  background: var(--color-border);
}
.lane span {
  position: absolute;
  top: -2.5px;
  margin-left: -3px;
  padding: 0 3px;
  box-sizing: content-box;
  height: 6px;
  border-radius: var(--radius-full);
  background: currentColor;
}
.axis {
  position: relative;
  margin-left: var(--name-width);
  color: var(--color-text-secondary);
  font: var(--font-label);
}
.axis span {
  position: absolute;
  bottom: 0;
  translate: -50%;
  white-space: nowrap;
}

@media (width < 1280px) {
  .wideOnly {
    display: none;
  }
}
