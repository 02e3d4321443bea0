<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Lampejo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #1a1a2e;
      }
      #app {
        display: flex;
      }
      #share-sheet {
        margin-bottom: 16px;
        border: 0;
        border-radius: 16px;
        font: 14px system-ui;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <dialog id="share-sheet" aria-label="Share sheet" lang="en">
      <form method="dialog">
        <p>The phone's share sheet would send:</p>
        <p><output></output></p>
        <button>Close</button>
      </form>
    </dialog>
    <script type="module" src="phone.js"></script>
  </body>
</html>
