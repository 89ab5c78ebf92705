html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
/* The app draws its own focus border, as it does on a phone. */
input {
  outline: none;
}
.bundling,
.workbench {
  color: #1b1f24;
  font:
    15px/1.4 Inter-Regular,
    sans-serif;
}
.bundling {
  margin: auto;
}
.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dad7cf;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 12px 40px rgb(0 0 0 / 20%);
}
.workbench aside {
  display: grid;
  gap: 8px;
  width: 280px;
  max-height: 100vh;
  overflow-y: auto;
}
.workbench :is(h1, h2) {
  margin: 12px 0 0;
  color: #17406d;
  font:
    16px Manrope-Bold,
    sans-serif;
}
.workbench h1 {
  font-size: 22px;
}
.workbench p {
  margin: 0;
}
.workbench code {
  padding: 2px 6px;
  border-radius: 6px;
  background: #fff;
  font-size: 13px;
  user-select: all;
}

.workbench button {
  padding: 10px;
  border: 0;
  border-radius: 10px;
  background: #fff;
  color: #17406d;
  font:
    15px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 600px;
  margin-bottom: 0;
  padding: 20px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font:
    15px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.system-sheet h2 {
  margin: 0;
  font-size: 18px;
}
.system-sheet button {
  width: 100%;
  min-height: 48px;
  font: inherit;
}
