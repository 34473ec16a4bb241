<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Gallery</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#fafaf7, #161613);
      }
      /* Pinches, double taps, long presses and edge swipes belong to the app, as on a phone. */
      #root {
        touch-action: pan-x pan-y;
        -webkit-tap-highlight-color: transparent;
        user-select: none;
        display: flex;
      }
      img {
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
