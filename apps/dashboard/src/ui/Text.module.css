.text {
  overflow-wrap: anywhere;
}
.titleLarge {
  font: var(--font-title-large);
  letter-spacing: -0.01em;
}
.title {
  font: var(--font-title);
  letter-spacing: -0.01em;
}
.headline {
  font: var(--font-headline);
}
.body {
  font: var(--font-body);
}
.control {
  font: var(--font-control);
}
.label {
  font: var(--font-label);
}
.caption {
  font: var(--font-caption);
}
.secondary {
  color: var(--color-text-secondary);
}
.success {
  color: var(--color-success);
}
.warning {
  color: var(--color-warning);
}
.danger {
  color: var(--color-danger);
}
.truncated {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.statusLine {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  vertical-align: middle;
}
