<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Phonolith</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }

      /* react-native-safe-area-context reads the insets from this element. */
      body > div[style*='safe-area-inset-top'] {
        padding: 47px 0 34px !important;
      }
      @media (max-height: 700px) {
        body > div[style*='safe-area-inset-top'] {
          padding: 24px 0 16px !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      async function showBundleError(url) {
        const message = await (await fetch(url)).text()
        console.error(message)
        document.body.textContent = message
      }
    </script>
    <script
      src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"
      onerror="showBundleError(this.src)"
    ></script>
  </body>
</html>
