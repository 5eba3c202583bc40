.desktop {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dfe4d9;
  color: #11201b;
  font:
    14px/1.4 system-ui,
    sans-serif;
  accent-color: #133027;
}
.phone {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #0b1210;
  border-radius: 32px;
  overflow: hidden;
  background: #133027;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.controls {
  width: 310px;
  max-height: 100vh;
  overflow-y: auto;
}
.controls h1 {
  margin: 0;
  font-size: 22px;
}
.controls fieldset {
  margin: 0 0 10px;
  padding: 4px 14px 8px;
  border: 0;
  border-radius: 16px;
  background: #ffffff;
}
.controls legend {
  float: left;
  width: 100%;
  padding: 6px 0 2px;
  font-weight: 600;
}
.controls label {
  clear: both;
  min-height: 30px;
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.controls select,
.controls input[type="text"],
.controls input[type="number"] {
  box-sizing: border-box;
  width: 140px;
  font: inherit;
}
.controls .buttons {
  display: flex;
  gap: 8px;
}
.controls button {
  flex: 1;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: #133027;
  color: #ffffff;
  font: inherit;
  cursor: pointer;
}
