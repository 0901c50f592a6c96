<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* Text follows the layout's direction, as on a phone, and not its own first letter. */
      [dir="auto"]:not(textarea, [data-testid="verbatim"]),
      textarea:placeholder-shown {
        direction: inherit;
      }
      #controls {
        display: none;
      }

      /* In a wide window the body is the phone. Its transform keeps fixed modals inside it. */
      @media (min-width: 820px) {
        html {
          display: grid;
          place-items: center;
          background: light-dark(#cbd5e1, #26334b);
        }
        body {
          width: 390px;
          height: min(844px, 100vh);
          transform: translateX(-202px);
          box-shadow: 0 12px 48px rgb(15 23 42 / 25%);
        }
        #controls {
          position: absolute;
          top: 0;
          left: 414px;
          display: flex;
          width: 380px;
          height: 100%;
        }
      }
    </style>
    <script src="/canvaskit/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <aside id="controls" aria-label="Controls"></aside>
  </body>
</html>
