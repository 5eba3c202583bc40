.filter {
  flex: 1;
  min-width: 0;
}
.rows {
  margin-inline: calc(-1 * var(--spacing-lg));
  padding: 0;
  list-style: none;
}
.rows > li + li {
  border-top: 1px solid var(--color-border);
}
.rowsHeading {
  padding: var(--spacing-sm) var(--spacing-lg);
}
.controls {
  padding: 0 var(--spacing-lg) var(--spacing-md);
}
.basemaps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(78px, 1fr));
  gap: var(--spacing-sm);
  margin-block: var(--spacing-xs);
}
.basemap {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--spacing-xs);
  padding: var(--spacing-xs);
  border: 2px solid transparent;
  border-radius: var(--radius-md);
  background: var(--color-background);
  font: var(--font-caption);
  text-align: center;
  cursor: pointer;
}
.basemap img {
  width: 100%;
  height: 48px;
  border-radius: var(--radius-sm);
  object-fit: cover;
}
.basemap:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-selected);
}
.basemap:has(:focus-visible) {
  outline: 2px solid var(--color-location);
  outline-offset: 2px;
}
.tick {
  position: absolute;
  top: -6px;
  right: -6px;
  padding: var(--spacing-xs);
  border-radius: var(--radius-full);
  background: var(--color-primary);
  color: var(--color-icon-on-primary);
}
.legend summary {
  padding-block: var(--spacing-md);
  font: var(--font-control);
  cursor: pointer;
}
.legendEntries {
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-xs) var(--spacing-sm);
  padding: 0;
}
.legendEntries li {
  display: flex;
  align-items: center;
  gap: 2px;
}
.notices {
  position: absolute;
  top: 80px;
  left: var(--spacing-lg);
  z-index: 1;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: var(--spacing-sm);
  max-width: 380px;
  pointer-events: none;
}
.notice {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  min-height: 36px;
  padding: var(--spacing-xs) var(--spacing-md);
}
.notice > p {
  flex: none;
}
.weatherSummary {
  display: grid;
  gap: var(--spacing-xs);
  width: 300px;
  padding: var(--spacing-sm) var(--spacing-md);
  text-align: left;
  cursor: pointer;
}
.step {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  column-gap: var(--spacing-sm);
  font-variant-numeric: tabular-nums;
}
.step strong {
  font-weight: 500;
}
.stepDetail {
  display: flex;
  flex-wrap: wrap;
  grid-column: 2 / -1;
  justify-content: space-between;
}
.windArrow {
  display: grid;
  grid-row: span 2;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: var(--radius-full);
  background: var(--color-primary);
  color: var(--color-icon-on-primary);
}
.hour {
  padding: var(--spacing-sm) var(--spacing-lg);
}
.windChange {
  background: var(--color-warning-surface);
}
.cameraImage {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 3 / 2;
  margin: 0;
  background: var(--color-background);
  color: var(--color-text-secondary);
}
.cameraImage img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.cameraImage figcaption {
  position: absolute;
  bottom: var(--spacing-sm);
  left: var(--spacing-sm);
}
