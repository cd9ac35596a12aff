<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#ffffff" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: '';
        width: 96px;
        height: 96px;
        margin: auto;
        border-radius: 22px;
        background: url('/icon-192.png') center / cover;
      }
    </style>
  </head>
  <body>
    <noscript>Crop Price a besoin de JavaScript. Crop Price needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
