<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plotside</title>
    <style>
      #root {
        display: flex;
        position: relative;
        height: 100dvh;
        overflow: hidden;
      }
      @media (min-width: 800px) {
        body {
          display: flex;
          justify-content: center;
          align-items: flex-start;
          gap: 32px;
          padding: 16px;
        }
        #root {
          position: sticky;
          top: 16px;
          flex: none;
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 24px;
          outline: 6px solid;
        }
        #panel {
          flex: 0 1 640px;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="panel"></aside>
  </body>
</html>
