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
    <link rel="stylesheet" href="phone.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="system" aria-label="System"></aside>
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
