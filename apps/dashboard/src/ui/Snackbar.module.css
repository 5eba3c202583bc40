.snackbar {
  --focus-color: var(--color-accent);
  position: fixed;
  bottom: var(--spacing-xl);
  left: 50%;
  z-index: 20;
  display: flex;
  align-items: center;
  gap: var(--spacing-xl);
  min-height: 48px;
  padding: 0 20px;
  border-radius: var(--radius-lg);
  background: var(--color-snackbar);
  box-shadow: var(--elevation-floating);
  color: var(--color-on-dark);
  translate: -50%;
}
.snackbar button {
  min-height: 48px;
  color: var(--color-accent);
  font-weight: 500;
}
