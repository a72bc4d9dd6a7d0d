<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Open in another tab</title>
  </head>
  <body style="font-family: system-ui; padding: 48px 24px; text-align: center">
    <p>The app is open in another tab. <a href="/">Use it here</a></p>
    <p lang="es">La app está abierta en otra pestaña. <a href="/">Usarla aquí</a></p>
  </body>
</html>
