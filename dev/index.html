<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Splicebook</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./Page/page.css" />
    <link rel="stylesheet" href="./Page/guide.css" />
  </head>
  <body>
    <div id="root"></div>

    <template id="guide">
      <section class="guide" aria-labelledby="guide-title">
        <p class="guide-caption">Browser preview</p>
        <h1 id="guide-title">Splicebook</h1>
        <p>
          Offline field reports for fiber crews. These are the phone app's own
          screens. What you enter stays in this browser.
        </p>
        <ol>
          <li>Open the sample build in the app and import it.</li>
          <li>Walk down to a fiber, enter its loss and take a photo.</li>
          <li>Export a ZIP and share it. It lands in your downloads.</li>
        </ol>
        <div class="guide-actions">
          <button type="button" id="open-sample">Open sample in the app</button>
          <button type="button" id="download-sample">
            Download sample CSV
          </button>
        </div>
        <p class="guide-hint">
          To open a CSV or ZIP of your own, drop it on the app.
        </p>
      </section>
    </template>

    <template id="phone">
      <div class="phone">
        <iframe title="Splicebook app" src="?view=app" allow="camera"></iframe>
      </div>
    </template>

    <template id="storage-failure">
      <div class="launch-message" role="alert">
        <h1>The preview can’t use this browser’s storage</h1>
        <p>Free some disk space, or leave private browsing, then reload.</p>
      </div>
    </template>

    <template id="second-tab">
      <div class="launch-message" role="alert">
        <h1>Splicebook is open in another tab</h1>
        <p>
          Only one tab can use the saved reports at a time. Close the other tab
          and the app will start here.
        </p>
      </div>
    </template>

    <script type="module" src="./main.js"></script>
  </body>
</html>
