<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #1a1a1a);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* React Native's defaults, for the elements in components/ui/primitives.web.js. */
      :where(.box, .words) {
        position: relative;
        box-sizing: border-box;
        min-width: 0;
        min-height: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        align-content: flex-start;
        background: none;
      }
      :where(.words, #announcer) {
        font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
        max-width: 100%;
      }
      /* Each positioned element is a layer to paint, and these never hold an absolute child. */
      :where(.words, .press .box) {
        position: static;
      }
      /* Containment spares the page a layout each time a list measures its rows. */
      .scroller {
        flex: 1;
        position: relative;
        overflow: hidden auto;
        overscroll-behavior: contain;
        contain: strict;
      }
      .scroller > div {
        reading-flow: source-order;
      }
      .cell {
        position: absolute;
        display: flex;
        flex-direction: column;
        width: 100%;
        contain: content;
      }
      .press {
        appearance: none;
        user-select: none;
        touch-action: manipulation;
      }
      .press:enabled {
        cursor: pointer;
      }
      .press:enabled:active {
        opacity: 0.55;
      }
      .lifted {
        animation-name: lift;
      }
      @keyframes lift {
        from {
          scale: 1;
        }
      }
      textarea {
        field-sizing: content;
      }
      /* Lists clip whatever lies outside a card, so the focus ring goes inside. */
      :focus-visible {
        outline: 2px solid light-dark(#366cd9, #60a5fa);
        outline-offset: -2px;
      }
      /* One line in the cards' font, so that an announcement loads no font of its own. */
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        font-size: 13px;
        white-space: nowrap;
        contain: strict;
        clip-path: inset(50%);
      }
    </style>
    <script>
      const chosenTheme = localStorage.getItem('quadtasks-theme');
      if (chosenTheme !== 'system') document.documentElement.style.colorScheme = chosenTheme;
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
    <script>
      // The first date format loads the locale's data; that can happen while the app downloads.
      setTimeout(() => new Intl.DateTimeFormat(undefined, { month: 'short' }).format());
    </script>
  </body>
</html>
