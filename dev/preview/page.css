/* The page around the phone. */
:root {
  color-scheme: light dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 24px;
  background: light-dark(#dedce8, #26252e);
}
iframe {
  flex: none;
  border: 0;
  border-radius: 44px;
  outline: 8px solid #060608;
}
aside {
  width: 340px;
}
h1 {
  margin: 0;
  font-size: 18px;
}
p {
  margin: 2px 0 0;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 10px 0 0;
  padding: 10px 12px 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#f6f5fa, #34333f);
}
legend {
  float: left;
  width: 100%;
  padding: 0;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}
button,
select,
input[type="datetime-local"] {
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e3e1ee, #494857);
  font: inherit;
}
button:enabled {
  cursor: pointer;
}
button:enabled:hover {
  background: light-dark(#d3d0e6, #5a596c);
}
label {
  display: flex;
  flex: 1 0 45%;
  align-items: center;
  gap: 4px;
}
form,
.row {
  display: flex;
  flex: 1 0 100%;
  justify-content: space-between;
  gap: 6px;
}
form input {
  flex: 1;
}
.panel[aria-busy="true"] {
  cursor: progress;
}
