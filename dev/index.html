<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Fieldhouse preview</title>
    <style>
      /* The transform keeps fixed-position sheets and dialogs inside the phone-sized frame. */
      html {
        max-width: 430px;
        height: 100%;
        margin: 0 auto;
        background: #2b2f33;
        transform: translateZ(0);
      }
      /* React Navigation lets a screen that is as large as the body grow with its content. Without
         a box for the body, each screen keeps the frame's size, as on a phone. */
      body {
        display: contents;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      /* Text in a row shrinks by default in CSS, but not in a phone's Yoga layout. */
      :where([dir='auto']) {
        flex-shrink: 0;
        max-width: 100%;
      }
      /* A phone marks the focused field with its caret only. */
      input,
      textarea {
        outline: none;
      }
      /* Set by scaleText.ts. */
      [data-scaled] {
        font-size: calc(var(--font-size) * var(--font-scale)) !important;
        line-height: calc(var(--line-height) * var(--font-scale)) !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
