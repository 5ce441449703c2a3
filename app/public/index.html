<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* Shown until the app draws, which takes ten seconds on a slow line. It needs no script, font or image. */
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 20px;
        padding: 20px;
        font:
          15px/1.4 system-ui,
          sans-serif;
        text-align: center;
        color: #0f1419;
      }
      #root:not(:empty) + #splash {
        display: none;
      }
      #splash b {
        font-size: 28px;
        letter-spacing: 1px;
      }
      #splash b span,
      #splash a {
        color: #0c7c71;
      }
      #splash progress {
        accent-color: #0c7c71;
      }
      #splash a {
        padding: 12px;
        animation: hold-back 20s;
      }
      @keyframes hold-back {
        from,
        to {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <b>BURS <span>TAKİP</span></b>
      <progress aria-label="Yükleniyor · Loading"></progress>
      <noscript>JavaScript’i açın · Turn on JavaScript</noscript>
      <a href="">Yeniden dene · Try again</a>
    </div>
  </body>
</html>
