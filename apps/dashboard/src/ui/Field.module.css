.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--spacing-sm);
  min-width: 0;
}
.labelRow {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--spacing-sm);
}
.box {
  position: relative;
  display: flex;
  align-items: center;
  border-radius: var(--radius-lg);
}
.outline {
  background: var(--color-surface);
  box-shadow: inset 0 0 0 1.5px var(--color-border-strong);
}
.muted {
  background: var(--color-surface-muted);
}
.muted select {
  font: var(--font-control);
}
.invalid {
  box-shadow: inset 0 0 0 2px var(--color-warning);
}
.control {
  width: 100%;
  min-height: 48px;
  padding: 13px 14px;
  border-radius: inherit;
  appearance: none;
  resize: none;
  text-overflow: ellipsis;
}
.control:focus-visible {
  outline-offset: -2px;
}
.invalid .control:focus-visible {
  outline-color: var(--color-warning);
}
select.control {
  padding-right: 36px;
}
.leadingIcon {
  position: absolute;
  left: var(--spacing-lg);
  pointer-events: none;
}
.leadingIcon + .control {
  padding-left: 46px;
}
.trailingIcon {
  position: absolute;
  right: var(--spacing-md);
  pointer-events: none;
}
