<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/page.css" />
    <title>Daydock preview</title>
  </head>
  <body>
    <!-- An iframe makes the phone's screen the app's window, which sizes its dialogs and layout. -->
    <iframe
      title="Phone"
      src="./screen.html"
      width="390"
      height="844"
      allow="autoplay"
    ></iframe>
    <aside aria-label="Phone controls"></aside>
    <script>
      const size = new URLSearchParams(location.search).get("size");
      const [, width, height] = size?.match(/^(\d+)x(\d+)$/) ?? [];
      if (width) {
        Object.assign(document.querySelector("iframe"), { width, height });
      }
    </script>
  </body>
</html>
