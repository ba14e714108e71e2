<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shortbell development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <div id="phone">
      <iframe title="Shortbell" allow="autoplay"></iframe>
      <div id="lock-screen" hidden>
        <p>Shortbell is not running</p>
        <button id="launch-notification" hidden></button>
        <button id="launch-app">Open Shortbell</button>
      </div>
    </div>
    <main>
      <h1>Shortbell development</h1>
      <pre id="logins"></pre>

      <h2>Web product</h2>
      <p>These buttons call the real intake API for the sample workspace.</p>
      <label
        >Job
        <select id="job"></select
      ></label>
      <div class="buttons">
        <button class="primary" data-action="submitApplication">Someone applies</button>
        <button class="primary" data-action="finishInterview">Finish an interview</button>
        <button data-action="submitManyApplications">Many apply at once</button>
        <button data-action="moveCandidate">Move the candidate</button>
        <button data-action="deleteCandidate">Delete the candidate</button>
        <button data-action="expireSessions">Expire the session</button>
        <button data-action="describeChanges">Read decisions</button>
      </div>

      <h2>Phone</h2>
      <div class="buttons">
        <button id="launch-from-tap">Launch the app from a tap</button>
        <button data-command="fireTestPayload">Fire a test payload</button>
        <button data-command="openSystemSettings">Open system settings</button>
      </div>

      <h2>Log</h2>
      <ol id="log" aria-live="polite"></ol>
    </main>
  </body>
</html>
