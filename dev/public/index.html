<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Enedra preview</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      /* A phone draws no scrollbar gutter and no focus ring inside an input. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a Switch is on. */
      div:has(+ input[role="switch"]) {
        background-color: #fff !important;
      }
      @media (min-width: 600px) {
        /* react-native-safe-area-context reads its insets from the padding of this element. */
        body > div[style*="safe-area-inset"] {
          padding: 28px 0 16px !important;
        }
        body {
          display: grid;
          place-items: center;
          background: light-dark(#d4d4d8, #09090b);
        }
        #root {
          width: 390px;
          height: min(844px, 96vh);
          border-radius: 36px;
          box-shadow:
            0 0 0 1px #71717a55,
            0 24px 64px #0004;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
