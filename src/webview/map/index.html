<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src {{scriptHash}} blob:; worker-src blob:; style-src 'unsafe-inline'; img-src data: blob:; connect-src https://*.mapbox.com"
    />
    <title>Kuimori</title>
  </head>
  <body>
    <div id="basemap"></div>
    <div id="panes" aria-hidden="true"></div>
    <div id="own-position" aria-hidden="true" hidden>
      <div id="accuracy-circle"></div>
      <div id="bullseye"></div>
    </div>
    <div id="selection-box" hidden></div>
    <div id="legend" aria-hidden="true" hidden>
      <svg id="north-mark" viewBox="0 0 16 34">
        <path d="M4.5 10V1.5l7 8.5V1.5" fill="none" stroke-width="1.6" />
        <path d="M8 13l6 20-6-5z" fill="none" />
        <path d="M8 13L2 33l6-5z" />
      </svg>
      <div id="scale-bar"></div>
    </div>
    <div id="pointer-readout" hidden></div>
  </body>
</html>
