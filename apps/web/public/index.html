<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Toeboard</title>
    <meta name="description" content="Know who is cleared to work." />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" content="#0B0B0C" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#F7F7F5" media="(prefers-color-scheme: light)" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The theme's page colours, shown until the script has run. */
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f7f7f5, #0b0b0c);
      }
      #root {
        display: flex;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* ChoiceBox draws the same chevron as the other pickers. */
      select {
        appearance: none;
        padding: 0 28px 0 4px;
        text-overflow: ellipsis;
      }
    </style>
  </head>
  <body>
    <noscript>Toeboard needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
