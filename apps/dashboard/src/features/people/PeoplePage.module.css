.page {
  padding: 28px clamp(20px, 100vw - 1160px, 40px);
}
.spread > :first-child {
  margin-right: auto;
}
.search {
  width: 280px;
}
.inviteActions > button {
  flex-grow: 1;
  padding-inline: var(--spacing-md);
}
.roleGuide {
  --row-inset: 0;
  display: grid;
  margin-top: var(--spacing-xs);
}
.roleGuide h2 {
  margin-bottom: var(--spacing-xs);
}
.table {
  position: relative;
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
.table :is(th, td) {
  padding: 0 var(--spacing-md) 0 0;
  overflow-wrap: anywhere;
  text-align: left;
}
.table tr > :first-child {
  padding-left: 20px;
}
.table thead th {
  height: 40px;
  color: var(--color-text-secondary);
  font: var(--font-label);
  font-weight: 500;
}
.table thead th:nth-child(1) {
  width: 26%;
}
.table thead th:nth-child(2) {
  width: 15%;
}
.table thead th:nth-child(5) {
  width: 116px;
}
.table thead th:nth-child(6) {
  width: 60px;
}
.table tbody tr {
  height: 64px;
  border-top: 1px solid var(--color-border);
}
.table .rowName {
  font-size: 1rem;
}
.fixedRole {
  padding-left: 14px;
}
@media (width < 1200px) {
  .table tbody {
    font: var(--font-label);
  }
  .table :has(+ .rowName) {
    display: none;
  }
  .table thead th:nth-child(1) {
    width: 22%;
  }
}
