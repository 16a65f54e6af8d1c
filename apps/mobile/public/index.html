<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0A0D0B" media="(prefers-color-scheme: dark)" />
    <title>Wardwave</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app draws its first one. */
      #root:empty {
        background: url("/app/icon.svg") center / 88px no-repeat;
      }
      /* Inside the control, where no rounded or scrolling parent can cut it off. */
      :focus-visible {
        outline: 2px solid #1f4332;
        outline-offset: -2px;
      }
      button:focus-visible {
        box-shadow: inset 0 0 0 4px Canvas;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a0d0b;
        }
        :focus-visible {
          outline-color: #8fcfae;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Wardwave needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
