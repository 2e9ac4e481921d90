<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lanward</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser-phone/browser-phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="notifications"></div>
    <script type="module" src="./app-entry.tsx"></script>
  </body>
</html>
