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
      /* The app's own spinner, until its code arrives. After 20 s without it, a link takes its place. */
      #root:empty::before {
        content: "";
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #cfe4ed;
        border-top-color: #0a7ea4;
        border-radius: 50%;
        visibility: hidden;
        animation: wait 0.8s linear 25;
      }
      @keyframes wait {
        from {
          visibility: visible;
        }
        to {
          visibility: visible;
          transform: rotate(1turn);
        }
      }
      @media (prefers-reduced-motion: reduce) {
        #root:empty::before {
          animation-timing-function: step-end;
        }
      }
      #stalled {
        position: fixed;
        inset: 45% 16px auto;
        font: 1rem/1.5 sans-serif;
        text-align: center;
        color: #086a8a;
        visibility: hidden;
        animation: appear 0s 20s forwards;
      }
      #root:not(:empty) + #stalled {
        display: none;
      }
      @keyframes appear {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Activa JavaScript para pedir gas. Turn on JavaScript to order gas.</noscript>
    <div id="root"></div>
    <a id="stalled" href="">Tarda en cargar. Recarga la página.<br />This is taking long. Reload the page.</a>
  </body>
</html>
