<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Rally Roadbook</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1e3e7b;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icon-192.png') center / 96px no-repeat;
      }
      noscript {
        color: #fff;
      }
    </style>
  </head>
  <body>
    <noscript>Rally Roadbook needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
