* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 16px;
  background: #133027;
  color: #ffffff;
  font:
    16px/22px Rubik,
    system-ui,
    sans-serif;
  text-align: center;
}
header {
  display: grid;
  justify-items: center;
  font-size: 28px;
  font-weight: 600;
  line-height: 34px;
}
svg {
  width: 80px;
}
main {
  display: grid;
  gap: 16px;
  padding: 24px;
  border-radius: 24px;
  background: #ffffff;
  color: #11201b;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 22px;
  font-weight: 600;
  line-height: 28px;
}
p,
dt {
  color: #495851;
}
dl {
  padding: 16px;
  border-radius: 16px;
  background: #e9ede5;
}
dd {
  font-size: 28px;
  font-weight: 600;
  letter-spacing: 2px;
  line-height: 36px;
}
a {
  padding: 16px;
  border: 1px solid #133027;
  border-radius: 16px;
  background: #133027;
  color: #ffffff;
  font-weight: 500;
  text-decoration: none;
}
a.outline {
  border-color: #738079;
  background: none;
  color: #11201b;
}
footer {
  color: #b4c7bd;
  font-size: 14px;
}
