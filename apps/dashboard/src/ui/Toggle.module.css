.toggle {
  display: inline-flex;
  align-items: center;
  gap: var(--spacing-md);
}
.labelled {
  min-height: 48px;
  cursor: pointer;
}
.control {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 24px;
  height: 24px;
  box-shadow: inset 0 0 0 2px var(--color-border-strong);
}
.control:has(:checked) {
  background: var(--color-primary);
  box-shadow: none;
}
.control:has(:disabled) {
  opacity: 0.5;
}
.control input {
  position: absolute;
  inset: 0;
  z-index: 1;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
.mark {
  display: grid;
  place-items: center;
  color: transparent;
}
.checkbox {
  border-radius: 7px;
}
.checkbox :checked + .mark {
  color: var(--color-icon-on-primary);
}
.radio,
.switch {
  border-radius: var(--radius-full);
}
.radio :checked + .mark {
  width: 10px;
  height: 10px;
  border-radius: inherit;
  background: var(--color-icon-on-primary);
}
.switch {
  width: 52px;
  height: 32px;
  background: var(--color-surface-muted);
}
.switch .mark {
  width: 24px;
  height: 24px;
  border-radius: inherit;
  background: var(--color-border-strong);
  scale: 0.75;
  translate: -10px;
  transition: translate var(--duration-fast) ease-out;
}
.switch :checked + .mark {
  background: var(--color-icon-on-primary);
  color: var(--color-primary);
  scale: 1;
  translate: 10px;
}
