<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lampejo preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="panel/panel.css" />
  </head>
  <body>
    <iframe title="Lampejo" src="phone.html" allow="clipboard-write"></iframe>
    <aside id="panel" aria-label="Control panel"></aside>
    <script type="module" src="panel/index.js"></script>
  </body>
</html>
