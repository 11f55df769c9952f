<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Pasture Log</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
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
      @media print {
        #root .unprinted {
          display: none;
        }
        #root * {
          print-color-adjust: exact;
        }
      }
      .splash {
        background: url('/icon.svg') center / 96px no-repeat;
      }
    </style>
  </head>
  <body class="splash">
    <noscript>Pasture Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
