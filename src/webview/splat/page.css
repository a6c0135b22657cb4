html,
body,
canvas {
  display: block;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
  cursor: grab;
  user-select: none;
}
