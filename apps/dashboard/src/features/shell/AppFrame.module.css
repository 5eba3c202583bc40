.frame {
  display: flex;
  flex-direction: column;
  min-width: 1000px;
  height: 100%;
}
.navigationBar {
  --focus-color: var(--color-accent);
  display: flex;
  flex: none;
  align-items: center;
  height: 64px;
  padding: 0 var(--spacing-sm) 0 20px;
  background: var(--color-readout);
  color: var(--color-on-readout);
}
[data-theme="dark"] .navigationBar {
  box-shadow: inset 0 -1px var(--color-border);
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font: var(--font-title);
  letter-spacing: -0.01em;
  text-decoration: none;
}
.tabs {
  display: flex;
  align-self: stretch;
  margin-left: clamp(16px, 100vw - 1080px, 200px);
}
.tabs a {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  padding: 0 18px;
  color: var(--color-on-readout-secondary);
  font-weight: 500;
  outline-offset: -6px;
  text-decoration: none;
  white-space: nowrap;
}
.tabs a:hover,
.tabs a[aria-current] {
  color: var(--color-on-readout);
}
.tabs a[aria-current] {
  box-shadow: inset 0 -4px var(--color-accent);
}
.account {
  display: flex;
  align-items: center;
  gap: var(--spacing-xs);
  margin-left: auto;
}
.accountName {
  max-width: 10vw;
  overflow: hidden;
  text-overflow: ellipsis;
}
.status {
  display: flex;
  align-items: center;
  gap: 6px;
  height: 30px;
  padding: 0 10px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-full);
  font: var(--font-label);
  font-weight: 500;
  white-space: nowrap;
}
.disconnected {
  border-color: currentColor;
  color: var(--color-warning-on-readout);
}
.main {
  position: relative;
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  min-height: 0;
}
.notice {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--spacing-sm);
  min-height: 44px;
  padding: 0 20px;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface-muted);
  font: var(--font-label);
}
.notice strong {
  font: var(--font-control);
}
.warningNotice {
  background: var(--color-warning-surface);
}
.warningNotice :is(svg, strong) {
  color: var(--color-warning);
}
.errorPage {
  display: grid;
  height: 100%;
}
