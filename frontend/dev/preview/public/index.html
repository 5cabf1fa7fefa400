<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <title>Plotlantern</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/config.js"></script>
    <script src="/bundle.js"></script>
  </body>
</html>
