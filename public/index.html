<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <!-- A site that an image is imported from learns nothing about where the app runs. -->
        <meta name="referrer" content="no-referrer" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                overflow: hidden;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <noscript>Offline Image Resizer needs JavaScript.</noscript>
        <div id="root"></div>
        <script>
            // Browsers offer folders, locks and hashing only to secure pages.
            if (!isSecureContext) document.body.prepend('Offline Image Resizer needs HTTPS or localhost.');
        </script>
    </body>
</html>
