<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Linnet</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/panel/panel.css" />
    <link rel="stylesheet" href="/system/system.css" />
  </head>
  <body>
    <div id="phone"></div>
    <div id="system"></div>
    <aside id="panel"></aside>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
