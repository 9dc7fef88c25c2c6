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
            /* Seen only when the app's script is slow or never arrives. */
            #root:empty::before {
                content: 'Loading Offline Image Resizer. If nothing appears, reload the page.';
                margin: auto;
                padding: 24px;
                font: 16px/1.5 sans-serif;
                animation: wait 2s step-end;
            }
            @keyframes wait {
                from {
                    opacity: 0;
                }
            }
            /* FileName. The whole name stays in the page, unseen, for search and screen readers. */
            #root [data-name-end] {
                display: grid;
                grid-template-columns: 0 minmax(0, max-content) max-content;
                white-space: pre;
                -webkit-text-fill-color: transparent;
            }
            #root [data-name-end]::before,
            #root [data-name-end]::after {
                order: 1;
                overflow: hidden;
                text-overflow: ellipsis;
                -webkit-text-fill-color: currentColor;
            }
            #root [data-name-end]::before {
                content: attr(data-name-start);
                content: attr(data-name-start) / '';
            }
            #root [data-name-end]::after {
                content: attr(data-name-end);
                content: attr(data-name-end) / '';
            }
        </style>
    </head>
    <body>
        <noscript>Offline Image Resizer needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
