<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Aaiye</title>
    <style>
      html {
        height: 100%;
        background: light-dark(#efe6dd, #0b0806);
      }
      /* A phone-width column. The transform keeps sheets, which are fixed, inside it. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
        box-shadow: 0 0 60px rgb(58 32 16 / 18%);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone keeps a covered screen's layout. Without one, lists measure 0 and lose their place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
