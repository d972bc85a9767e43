<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="theme-color" content="#B8432A" />
    <meta
      name="description"
      content="A phone number for your apartment buzzer: ring every phone, send virtual keys, schedule entry."
    />
    <title>Virtual Buzzer</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.js"></script>
  </head>
  <body>
    <noscript>
      <p>Virtual Buzzer needs JavaScript.</p>
      <p lang="fr-CA">Virtual Buzzer a besoin de JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
