<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Nafha</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: light-dark(#ddd8d2, #000);
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
      }
      * {
        scrollbar-width: none;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* As on the phone, a hidden tab or screen keeps its layout and is not drawn. Without a layout, a list renders all its rows. */
      #root [aria-hidden='true'][style*='display: none'],
      #root [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: auto !important;
      }
      /* The slider has no width until it has measured its container, one frame late. */
      [role='slider'] {
        min-width: 100%;
      }
      /* The slider's web build applies `inverted` to touches only, not to its track. */
      [dir='rtl'] [role='slider'] {
        direction: rtl;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
