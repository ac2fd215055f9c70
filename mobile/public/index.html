<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="color-scheme" content="dark" />
        <title>Novanta</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                background: #12140e;
            }
            #root {
                display: flex;
            }
            * {
                scrollbar-width: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
