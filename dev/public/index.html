<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Phonolith</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #3a3a40;
      }
      iframe {
        width: min(430px, 100vw);
        height: min(932px, 100vh);
        border: 0;
      }
    </style>
  </head>
  <body>
    <!-- The frame gives the app a phone-sized window in a browser of any size. -->
    <iframe title="Phonolith" allow="microphone; autoplay"></iframe>
    <script>
      document.querySelector('iframe').src = `/app.html${location.search}`
    </script>
  </body>
</html>
