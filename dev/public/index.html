<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Awhile preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <!-- Expo puts the phone entry before a closing body tag, so this page leaves that tag out. -->
  <body>
    <div id="root"></div>
    <div id="tray"></div>
    <script src="/dev/browser.bundle?platform=web&dev=true&transform.reactCompiler=true"></script>
