.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-full);
  background: var(--color-readout);
  color: var(--color-accent);
}
.marker {
  position: relative;
  display: flex;
  align-items: center;
  gap: 5px;
  height: 30px;
  margin-bottom: 7px;
  padding: 0 11px 0 9px;
  border: 1.5px solid var(--color-on-dark);
  border-radius: var(--radius-full);
  background: var(--color-readout);
  color: var(--color-on-dark);
  cursor: pointer;
  font: var(--font-caption);
  white-space: nowrap;
}
.marker::after {
  position: absolute;
  top: calc(100% - 1px);
  left: calc(50% - 7px);
  width: 14px;
  height: 9px;
  background: inherit;
  clip-path: polygon(0 0, 100% 0, 50% 100%);
  content: "";
}
.compact {
  justify-content: center;
  width: 24px;
  height: 24px;
  margin: 0;
  padding: 0;
}
/* The selected crew's name must not hide another crew's position. */
:global(.maplibregl-marker):has(> .compact) {
  z-index: 1;
}
.compact::after {
  content: none;
}
.marker:not(.stale) svg {
  color: var(--color-accent);
}
.stale {
  background: var(--color-stale);
  color: var(--color-on-dark);
}
