<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/page.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
    <link rel="stylesheet" href="./panel/widget.css" />
    <title>Sentei</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
