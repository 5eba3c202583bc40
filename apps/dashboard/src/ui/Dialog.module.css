.dialog {
  --focus-color: var(--color-location);
  width: 500px;
  padding: 0;
  border: 0;
  border-radius: var(--radius-xl);
  background: var(--color-surface);
  box-shadow: var(--elevation-floating);
  color: var(--color-text);
  pointer-events: auto;
}
.dialog::backdrop {
  background: var(--color-scrim);
}
.form {
  display: flex;
  flex-direction: column;
  max-height: calc(100dvh - 48px);
}
.header {
  gap: var(--spacing-sm);
  padding: 20px var(--spacing-md) var(--spacing-md) var(--spacing-xl);
}
.body {
  position: relative;
  padding: var(--spacing-xs) var(--spacing-xl) var(--spacing-xl);
  overflow-y: auto;
}
.footer {
  display: flex;
  gap: var(--spacing-sm);
  padding: 0 var(--spacing-xl) var(--spacing-xl);
}
.footer > * {
  flex-grow: 1;
  flex-basis: 0;
}
.wide {
  width: 1000px;
}
