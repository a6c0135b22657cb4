<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src {{scriptHash}} 'wasm-unsafe-eval'; connect-src data:; style-src 'unsafe-inline'"
    />
    <title>Kuimori</title>
  </head>
  <body></body>
</html>
