<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#212121" />
    <meta
      name="description"
      content="A notebook for you and your team, online or offline." />
    <title>Inkleaf</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><noscript>Inkleaf needs JavaScript.</noscript></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
