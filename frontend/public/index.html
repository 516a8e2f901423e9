<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#10464D" />
    <title>Event Companion</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fffded;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Event Companion needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
