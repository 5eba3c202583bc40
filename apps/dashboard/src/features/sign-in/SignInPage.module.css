.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 560px);
  min-height: 100%;
}
.brand {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--spacing-lg);
  padding: 48px 56px 64px;
  overflow: hidden;
  background: var(--color-readout);
  color: var(--color-on-readout);
  isolation: isolate;
}
.productName {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  margin-bottom: auto;
  font: var(--font-title-large);
}
.tagline {
  max-width: 480px;
  font: var(--font-display);
  letter-spacing: -0.02em;
}
.summary {
  max-width: 420px;
  color: var(--color-on-readout-secondary);
  font: var(--font-headline);
  font-weight: 400;
  line-height: 1.5;
}
.art {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.contour {
  stroke: var(--color-key);
  stroke-opacity: 0.7;
}
.contour:nth-child(5n) {
  stroke-width: 2.5;
}
.burntArea {
  fill: var(--color-scrim);
}
.heldFlank {
  stroke: var(--color-accent);
  stroke-width: 10;
}
.proposedFlank {
  stroke: var(--color-on-readout);
  stroke-width: 9;
  stroke-dasharray: 0 24;
}
.main {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: var(--spacing-xl);
  background: var(--color-surface);
}
.main form {
  width: min(100%, 400px);
  margin: auto;
}
@media (width < 900px) {
  .page {
    grid-template-columns: 1fr;
  }
  .brand {
    display: none;
  }
}
