.layout {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100%;
}
.phone-frame {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}
.phone-frame * {
  scrollbar-width: none;
}
.has-panel {
  align-items: center;
  justify-content: center;
  gap: 28px;
  color-scheme: light dark;
  background: light-dark(#dfe3ea, #0b0b0c);
}
.has-panel .phone-frame {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid light-dark(#1a1d26, #3a3a40);
  border-radius: 30px;
}
.control-panel {
  width: 310px;
  max-height: min(860px, 100vh - 16px);
  overflow-y: auto;
  font:
    13px/1.4 Inter_400Regular,
    system-ui;
  color: CanvasText;
}
.control-panel h1 {
  margin: 0;
  font-size: 17px;
}
.control-panel p,
.control-panel ul {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
.control-panel ul {
  padding-left: 16px;
}
.control-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 10px 0 0;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#fff, #1c1c1e);
}
.control-panel legend {
  float: left;
  width: 100%;
  padding: 0;
  font-family: Inter_700Bold, system-ui;
}
.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
}
.control-panel :is(button, select, input) {
  padding: 4px 8px;
  font: inherit;
}
/* A phone keeps the layout and the scroll position of a covered screen; display: none loses both. */
.phone-frame [style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
