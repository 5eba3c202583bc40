.stack {
  display: flex;
  flex-direction: column;
}
:where(.stack) > * {
  flex-shrink: 0;
}
.row {
  display: flex;
  align-items: center;
}
.evenRow {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
}
.card {
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}
.flat {
  overflow: hidden;
  border: 1px solid var(--color-border);
}
.floating {
  box-shadow: var(--elevation-floating);
  pointer-events: auto;
}
.sidebarLayout {
  display: grid;
  grid-template: minmax(0, 1fr) / 360px minmax(0, 1fr);
  height: 100%;
}
.content {
  position: relative;
  overflow: auto;
}
.sidebar {
  display: flex;
  flex-direction: column;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}
.sidebarHeader {
  display: flex;
  align-items: center;
  gap: var(--spacing-sm);
  padding: var(--spacing-lg) 20px var(--spacing-sm);
}
.titles {
  flex: 1;
  min-width: 0;
}
.sidebarBody {
  position: relative;
  flex: 1;
  padding: var(--spacing-xs) 20px var(--spacing-md);
  overflow-y: auto;
}
.sidebarFooter {
  padding: var(--spacing-md) 20px var(--spacing-lg);
  border-top: 1px solid var(--color-border);
}
.sidebarFooter:empty {
  display: none;
}
