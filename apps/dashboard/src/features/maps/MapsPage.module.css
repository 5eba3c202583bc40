.page {
  padding: 32px max(40px, 50% - 620px);
  overflow-y: auto;
}
.filters {
  display: grid;
  grid-template-columns: 280px 280px;
  justify-content: space-between;
}
.grid {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 20px;
}
.card {
  position: relative;
}
.card:hover {
  box-shadow: var(--elevation-floating);
}
.thumbnail {
  display: grid;
  place-items: center;
  aspect-ratio: 400 / 220;
  overflow: hidden;
  background: var(--color-surface-muted);
}
.picture {
  width: 100%;
}
.cardBody {
  display: flex;
  align-items: center;
  padding: var(--spacing-md) var(--spacing-xs) 14px var(--spacing-lg);
}
.cardTexts {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 3px;
}
.cardLink {
  text-decoration: none;
}
.cardLink::after {
  position: absolute;
  inset: 0;
  content: "";
}
