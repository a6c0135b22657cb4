@import 'mapbox-gl/dist/mapbox-gl.css';

/* The app sets the colour variables and --bottom-inset. */
html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  position: relative;
  background: var(--background);
  color: var(--ink);
  font:
    600 12px/16px system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  --credit-height: 0px;
}

body[data-has-basemap] {
  --credit-height: 28px;
}

body:not([data-has-basemap]) .mapboxgl-canvas {
  opacity: 0;
}

[hidden] {
  display: none !important;
}

#basemap,
#grid-surface,
#panes,
#panes canvas {
  position: absolute;
  inset: 0;
}

body > div:not(#basemap) {
  position: absolute;
  pointer-events: none;
}

#basemap .mapboxgl-canvas-container,
#grid-surface {
  outline: none;
  cursor: crosshair;
}

#basemap:has(:focus-visible) + #panes::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid var(--accent);
}

#basemap .mapboxgl-ctrl-bottom-left,
#basemap .mapboxgl-ctrl-bottom-right {
  bottom: var(--bottom-inset);
}

body[data-has-bottom-rail] #basemap .mapboxgl-ctrl-bottom-right,
body[data-has-bottom-rail] #pointer-readout {
  right: 84px;
}

#own-position {
  will-change: transform;
}

#own-position > div {
  position: absolute;
  box-sizing: border-box;
  border-radius: 50%;
  transform: translate(-50%, -50%);
}

#accuracy-circle {
  aspect-ratio: 1;
  background: var(--selection);
  opacity: 0.14;
}

#bullseye {
  width: 20px;
  height: 20px;
  border: 3px solid var(--selection);
  background: var(--selection);
  box-shadow:
    inset 0 0 0 3px white,
    0 0 0 2px white,
    0 2px 6px rgb(0 0 0 / 45%);
}

#selection-box {
  border: 2px dashed var(--selection);
}

#legend {
  bottom: calc(var(--bottom-inset, 0px) + var(--credit-height) + 10px);
  left: 14px;
  display: flex;
  align-items: flex-end;
  gap: 12px;
  filter: drop-shadow(0 0 1px var(--halo)) drop-shadow(0 0 1px var(--halo));
}

#legend[data-is-beside-rail] {
  left: 66px;
}

#north-mark {
  width: 16px;
  fill: currentColor;
  stroke: currentColor;
  stroke-linejoin: round;
}

#scale-bar {
  box-sizing: border-box;
  padding-bottom: 8px;
  background:
    linear-gradient(var(--halo) 0 0) right 1px bottom 1px / calc(50% - 1px) 3px no-repeat,
    linear-gradient(currentColor 0 0) bottom / 100% 5px no-repeat;
  text-align: right;
  white-space: nowrap;
}

#pointer-readout {
  right: 8px;
  bottom: calc(var(--bottom-inset, 0px) + var(--credit-height) + 8px);
  padding: 4px 8px;
  border-radius: 5px;
  background: var(--ink);
  color: var(--halo);
  white-space: pre;
}

@media (max-width: 499px) {
  #pointer-readout {
    display: none;
  }
}
