.button {
  position: relative;
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  min-height: 48px;
  padding: 0 var(--spacing-lg);
  border-radius: var(--radius-lg);
  font: var(--font-body);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}
.button::after {
  position: absolute;
  inset: 0;
  border-radius: inherit;
  background: currentColor;
  content: "";
  opacity: 0;
  transition: opacity var(--duration-fast) ease-out;
}
.button:hover::after {
  opacity: 0.06;
}
.button:active::after {
  opacity: 0.12;
}
.large {
  min-height: 56px;
  font: var(--font-headline);
}
.square {
  width: 48px;
  padding: 0;
}
.primary {
  background: var(--color-primary);
  color: var(--color-on-primary);
}
.primary:not(:disabled) svg {
  color: var(--color-icon-on-primary);
}
.secondary {
  background: var(--color-surface-muted);
}
.outline {
  box-shadow: inset 0 0 0 1.5px var(--color-border-strong);
}
.accent,
.button[aria-pressed="true"] {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.danger {
  box-shadow: inset 0 0 0 1.5px var(--color-danger);
  color: var(--color-danger);
}
.button:disabled {
  box-shadow: none;
  color: var(--color-text-secondary);
}
.button:disabled:not(.text) {
  background: var(--color-surface-muted);
}
.text:disabled {
  opacity: 0.5;
}
.button:disabled::after {
  opacity: 0;
}
.spinner {
  animation: rotate 1s linear infinite;
}
@keyframes rotate {
  to {
    rotate: 360deg;
  }
}
@media (width < 1280px) {
  .collapsible {
    gap: 0;
    width: 48px;
    padding: 0;
    font-size: 0;
  }
}
