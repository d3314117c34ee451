<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f7f9;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* The app's own spinner, until its code arrives. */
      #root:empty::before {
        content: "";
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #cfe4ed;
        border-top-color: #0a7ea4;
        border-radius: 50%;
      }
      @media (prefers-reduced-motion: no-preference) {
        #root:empty::before {
          animation: turn 0.75s linear infinite;
        }
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para pedir gas. Turn on JavaScript to order gas.</noscript>
    <div id="root"></div>
  </body>
</html>
