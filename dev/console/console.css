:root {
  color-scheme: light dark;
  --brand: light-dark(#8e2a6b, #f08ccb);
  --card: light-dark(#ffffff, #1b171b);
  --line: light-dark(#e0dada, #4a414a);
  font:
    15px/1.5 system-ui,
    sans-serif;
  background: light-dark(#eeeae9, #272127);
}
body {
  display: flex;
  flex-wrap: wrap;
  gap: 48px;
  justify-content: center;
  margin: 16px;
}
main {
  flex: 0 1 440px;
}
h2 {
  margin: 28px 0 4px;
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
#phone {
  position: relative;
  overflow: hidden;
  width: 390px;
  height: clamp(568px, 100vh - 56px, 844px);
  border: 12px solid #000;
  border-radius: 44px;
}
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
#lock-screen:not([hidden]) {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 16px;
  align-content: center;
  padding: 16px;
  color: #fff;
  text-align: center;
  background: #3a1f31;
}
#launch-notification {
  border-radius: 16px;
  text-align: left;
  white-space: pre-line;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
button,
select {
  padding: 10px 16px;
  border: 1px solid var(--line);
  border-radius: 22px;
  font: inherit;
  background: var(--card);
  cursor: pointer;
}
button.primary {
  border-color: var(--brand);
  color: var(--card);
  background: var(--brand);
}
#log {
  max-height: 200px;
  overflow: auto;
  padding: 0;
  list-style: none;
  white-space: pre-line;
}
