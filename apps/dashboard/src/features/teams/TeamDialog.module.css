.inlineField {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 104px;
  align-items: end;
  gap: var(--spacing-sm);
}
