<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terminal</title>
  </head>
  <body>
    <main id="viewport">
      <button id="page-up" class="screen-reader-only">Show earlier lines</button>
      <div id="rows" role="list" aria-label="Terminal output"></div>
      <button id="page-down" class="screen-reader-only">Show later lines</button>
      <div id="prediction" aria-hidden="true"></div>
      <div id="cursor"></div>
      <div id="highlights"></div>
      <div id="scrollbar"></div>
    </main>
    <div id="start-handle" class="handle" hidden></div>
    <div id="end-handle" class="handle" hidden></div>
    <button id="copy" hidden>Copy</button>
    <script type="module" src="./src/main.ts"></script>
  </body>
</html>
