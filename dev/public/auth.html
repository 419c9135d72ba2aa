<!doctype html>
<html lang="en">
  <title>Signing in…</title>
  <script>
    new BroadcastChannel('auth').postMessage(location.href);
    close();
  </script>
</html>
