.card {
  --focus-color: var(--color-accent);
  display: grid;
  gap: 14px;
  padding: 28px 20px 20px;
  border-radius: var(--radius-xl);
  background: var(--color-readout);
  color: var(--color-on-readout);
  text-align: center;
}
.qrCode {
  width: 196px;
  height: auto;
  margin: auto;
  border-radius: var(--radius-md);
}
.card dt {
  margin: var(--spacing-xs);
  color: var(--color-on-readout-secondary);
  font: var(--font-label);
}
.card dd {
  font: var(--font-title-large);
}
.poster {
  display: none;
}

@media print {
  body:has(.poster) {
    background: white;
  }
  body:has(.poster) > :not(.poster) {
    display: none;
  }
  .poster {
    display: grid;
    justify-items: center;
    gap: 6mm;
    padding: 15mm;
    color: black;
    font-size: 16pt;
    line-height: 1.3;
    text-align: center;
  }
  .poster h1 {
    font-size: 30pt;
  }
  .poster strong {
    font-size: 48pt;
  }
  .poster .qrCode {
    width: 115mm;
  }
}
