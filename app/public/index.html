<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Group chat for the place you are in." />
    <title>Hereabouts</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A screen under another keeps its size: FlashList measures at every render, and at 0 it loses its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      html :focus-visible {
        outline: 2px solid rgb(var(--color-actionText));
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Hereabouts needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
