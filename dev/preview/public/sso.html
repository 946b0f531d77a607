<!doctype html>
<html lang="en-AU">
  <title>Returning to Alongside</title>
  <p>You can close this window.</p>
  <script>
    new BroadcastChannel('sso').postMessage(location.href);
    window.close();
  </script>
</html>
