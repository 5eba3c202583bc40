.notes {
  white-space: pre-wrap;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--spacing-sm);
}
.actions > button {
  flex-grow: 1;
}
