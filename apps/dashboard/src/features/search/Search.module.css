.searchBox {
  position: relative;
  flex: 0 1 340px;
  min-width: 0;
}
.error {
  position: absolute;
  top: 64px;
  width: 380px;
  box-shadow: var(--elevation-floating);
}

/* The icon's tip is 3 px above its lower edge. */
.pin {
  display: block;
  margin-bottom: -3px;
  fill: var(--color-readout);
  stroke: var(--color-on-dark);
}
.pin circle {
  fill: var(--color-accent);
  stroke: none;
}
