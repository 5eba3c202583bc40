.terrain {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 400 / 220;
  background: url("./terrain-light.webp") center / cover;
}
[data-theme="dark"] .terrain {
  background-image: url("./terrain-dark.webp");
}
.ring {
  padding: 20px;
  border: 2px dotted var(--color-primary);
  border-radius: var(--radius-full);
  background: color-mix(in srgb, var(--color-surface) 40%, transparent);
}
.disc {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  border: 2px solid var(--color-surface);
  border-radius: var(--radius-full);
  background: var(--color-readout);
  color: var(--color-accent);
}
