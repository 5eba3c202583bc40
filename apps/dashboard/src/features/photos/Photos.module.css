.image {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--spacing-sm);
  width: 100%;
  height: 168px;
  background: var(--color-surface-muted);
  color: var(--color-text-secondary);
  font: var(--font-label);
  object-fit: cover;
}
.thumbnail {
  flex: none;
  width: 64px;
  height: 48px;
  border-radius: var(--radius-sm);
}
.carousel {
  position: relative;
}
.carousel .enlargeButton {
  display: block;
  width: 100%;
  outline-offset: -3px;
}
.carousel .enlargeButton:enabled {
  cursor: zoom-in;
}
.pager {
  position: absolute;
  right: var(--spacing-sm);
  bottom: var(--spacing-sm);
  display: flex;
  align-items: center;
  height: 32px;
  border-radius: var(--radius-full);
  background: var(--color-readout);
  color: var(--color-on-readout);
  font: var(--font-caption);
}
.fullImage {
  max-height: calc(100dvh - 160px);
  border-radius: var(--radius-lg);
  object-fit: contain;
}

/* Leaves room in the panel for the position. */
@media (height < 860px) {
  .carousel .image {
    height: 104px;
  }
}
