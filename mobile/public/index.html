<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="color-scheme"
      content="light dark"
    />
    <title>%WEB_TITLE%</title>
    <link
      rel="manifest"
      href="/manifest.json"
    />
    <link
      rel="apple-touch-icon"
      href="/icon.png"
    />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll inside themselves, and a pull must not reload a form. */
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Process Server Field needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
