.titleBar {
  display: flex;
  align-items: center;
}
.titles {
  flex: 1;
  min-width: 0;
}
