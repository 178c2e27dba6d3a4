<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2563EB" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1E3A8A" media="(prefers-color-scheme: dark)" />
    <meta name="apple-mobile-web-app-title" content="Mindful" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <title>Mindful Budgeting</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f9fafb;
        /* Each weight of Inter is its own family, which the browser must not embolden again. */
        font-synthesis: none;
        -webkit-font-smoothing: antialiased;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
        }
      }
      #root {
        display: flex;
      }
      /* Stands where the first screen's band will, until the script has come. A quick start never shows its words. */
      #opening {
        flex: 1;
        height: 65px;
        padding: 17px 16px 0;
        background: #2563eb;
        color: #fff;
        font:
          600 24px/30px system-ui,
          sans-serif;
      }
      #opening p {
        margin: 0;
        animation: unseen 0.6s step-end;
      }
      #opening small {
        display: block;
        font-size: 14px;
        font-weight: 400;
      }
      @keyframes unseen {
        from {
          opacity: 0;
        }
      }
      @media (prefers-color-scheme: dark) {
        #opening {
          background: #1e3a8a;
        }
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8b919e transparent;
      }
      /* Two rings, so that one shows on any ground, and outside, where a button's face cannot cover them. Fields draw their own. */
      :focus-visible {
        outline: 2px solid #2563eb;
        outline-offset: 2px;
        box-shadow: 0 0 0 2px #fff;
      }
      :where(:focus-visible) {
        border-radius: 12px;
      }
      h1:focus-visible,
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
        box-shadow: none;
        border-radius: 0;
      }
      /* Tabs that are not in view stay behind the one that is, where the Tab key and every layout would reach them. */
      [aria-hidden='true'] main {
        visibility: hidden;
        content-visibility: hidden;
      }
      #announcements {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      #announcements p::before {
        content: attr(data-words);
      }
    </style>
  </head>
  <body>
    <noscript>Mindful Budgeting needs JavaScript.</noscript>
    <div id="root">
      <div id="opening">
        <p>Mindful Budgeting <small>Opening…</small></p>
      </div>
    </div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
