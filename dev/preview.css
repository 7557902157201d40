* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}
input,
textarea {
  outline: none;
}

.desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: #e4e0d1;
  color: #14231b;
  font:
    16px/1.5 system-ui,
    sans-serif;
}
.desk iframe {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 12px solid #0b1410;
  border-radius: 56px;
  box-shadow: 0 24px 60px #14231b40;
}
.desk aside {
  width: 260px;
}
.desk dd {
  margin: 0 0 12px;
  font:
    600 18px ui-monospace,
    monospace;
  user-select: all;
}

.status-bar,
.home-indicator {
  position: absolute;
  z-index: 10;
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 0 28px 0 44px;
  font:
    16px Inter_600SemiBold,
    sans-serif;
}
.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-banner {
  position: fixed;
  z-index: 10000;
  inset: 10px 10px auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 22px;
  background: #fff;
  box-shadow: 0 8px 28px #0004;
  color: #14231b;
  font:
    15px/1.35 Inter_500Medium,
    sans-serif;
  text-align: left;
  cursor: pointer;
}
.system-banner strong {
  display: block;
  font-family: Inter_700Bold, sans-serif;
  font-weight: normal;
}

.preview-map {
  position: absolute;
  inset: 0;
  z-index: 0;
}
.preview-map .base-layer {
  position: absolute;
  width: 100%;
  height: 100%;
}
.preview-map .marker > div {
  width: 100%;
  height: 100%;
  flex-direction: column;
  display: flex;
  align-items: center;
  justify-content: center;
}
/* Leaflet raises every svg in the map, which would cover a marker's later children. */
.preview-map .marker svg {
  z-index: auto;
}
.preview-map .darkStreets {
  filter: invert(1) grayscale(1) sepia(0.6) hue-rotate(95deg) contrast(0.85) brightness(1.05);
}
.date-input {
  height: 56px;
  padding: 0 16px;
  border: 1px solid #78847b;
  border-radius: 16px;
  font:
    18px Inter_500Medium,
    sans-serif;
}
