<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Signing in to Fieldhouse</title>
  </head>
  <body>
    <p>Signing in…</p>
    <script>
      // services/authBrowser.ts receives the message and closes this window.
      window.opener.postMessage(window.location.href, window.location.origin)
    </script>
  </body>
</html>
