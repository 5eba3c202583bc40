.neutral {
  background: var(--color-surface-muted);
}
.warning {
  background: var(--color-warning-surface);
  color: var(--color-warning);
}
.success {
  background: var(--color-success-surface);
  color: var(--color-success);
}
.accent {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.banner {
  display: flex;
  align-items: flex-start;
  gap: var(--spacing-md);
  padding: var(--spacing-md) 14px;
  border-radius: var(--radius-lg);
}
.bannerTexts {
  flex: 1;
  min-width: 0;
}
.banner .bannerTitle {
  font-weight: 500;
}
.bannerMessage {
  color: var(--color-text);
}
.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--spacing-xs);
  min-height: 26px;
  padding: 0 var(--spacing-sm);
  border-radius: var(--radius-sm);
  font: var(--font-caption);
}
.progress {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--spacing-sm);
}
.progressTrack {
  grid-column: span 2;
  height: 8px;
  overflow: hidden;
  border-radius: var(--radius-full);
  background: var(--color-border);
}
.progressFill {
  height: 100%;
  border-radius: inherit;
  background: var(--color-primary);
  transition: width var(--duration-fast) ease-out;
}
.emptyState {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--spacing-sm);
  width: 100%;
  max-width: 420px;
  margin: auto;
  padding: var(--spacing-xl) 0;
  text-align: center;
  text-wrap: balance;
}
.illustration {
  margin-bottom: var(--spacing-lg);
  border-radius: var(--radius-xl);
}
.emptyAction {
  margin-top: var(--spacing-md);
}
.skeleton {
  animation: appear var(--duration-medium) 300ms backwards;
}
.skeletonRow {
  display: flex;
  align-items: center;
  gap: var(--spacing-md);
  height: 64px;
}
.skeletonRow::before,
.skeletonRow::after {
  border-radius: var(--radius-md);
  background: var(--color-border);
  content: "";
}
.skeletonRow::before {
  width: 40px;
  height: 40px;
}
.skeletonRow::after {
  width: 55%;
  height: 14px;
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
