<!doctype html>
<!-- The optional end tags are omitted: Expo's dev server would insert the release entry point there. -->
<!-- prettier-ignore -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Shelfround preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </head>
  <body>
    <div id="root"></div>
