<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="stylesheet" href="./preview/fonts.css" />
    <link rel="stylesheet" href="./preview/screen.css" />
    <link rel="stylesheet" href="./preview/system.css" />
    <title>Daydock</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
