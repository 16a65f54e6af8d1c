<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mailbox · Wardwave demo</title>
    <link rel="stylesheet" href="mailbox.css" />
    <script type="module" src="mailbox.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="overline" id="connection" role="status">Connecting</p>
        <h1>Wardwave mailbox</h1>
      </div>
      <a class="button primary" id="app" href="/" target="_blank" rel="noopener">Open the app</a>
    </header>

    <main>
      <div>
        <h2 class="overline">Test logins</h2>
        <p class="muted">
          Enter one of these addresses in the app, and its code appears here. Use a private window
          to be two people at once.
        </p>
        <ul class="card" id="logins"></ul>

        <fieldset>
          <legend class="overline">Make a sender fail</legend>
          <label><input type="checkbox" name="email" /> Email</label>
          <label><input type="checkbox" name="sms" /> SMS</label>
          <label><input type="checkbox" name="push" /> Push</label>
        </fieldset>
      </div>

      <div>
        <h2 class="overline">Messages, newest first</h2>
        <input id="search" type="search" aria-label="Search messages" placeholder="Search by person, channel or words" />
        <ul id="letters"></ul>
        <p class="muted" id="summary"></p>
      </div>
    </main>

    <template id="login">
      <li>
        <div>
          <strong data-part="name"></strong>
          <p class="muted" data-part="about"></p>
          <code data-part="email"></code>
        </div>
        <button type="button" class="button" data-part="copy">Copy</button>
      </li>
    </template>

    <template id="letter">
      <li class="card">
        <p class="envelope">
          <span class="chip" data-part="channel"></span>
          <span class="chip failed" data-part="failed">Failed</span>
          <span class="muted" data-part="to"></span>
          <time class="overline" data-part="time"></time>
        </p>
        <strong data-part="title"></strong>
        <p class="body" data-part="body"></p>
        <button type="button" class="button primary" data-part="copy">Copy code</button>
        <a class="button" data-part="link" href="/" target="_blank" rel="noopener">Open in the app</a>
      </li>
    </template>
  </body>
</html>
