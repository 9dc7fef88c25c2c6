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
                display: flex;
                flex-wrap: wrap;
                direction: ltr;
            }
            #root [data-name-end] > * {
                position: absolute;
                inset: 0;
                overflow: hidden;
                opacity: 0;
            }
            /* The start takes what the end leaves. If that is under 3em, the end has a line of its own. */
            #root [data-name-end]::before {
                content: attr(data-name-start);
                content: attr(data-name-start) / '';
                flex: 1 1 3em;
                max-width: max-content;
                overflow: hidden;
                text-overflow: ellipsis;
                white-space: pre;
                unicode-bidi: plaintext;
            }
            #root [data-name-end]::after {
                content: attr(data-name-end);
                content: attr(data-name-end) / '';
                min-width: 0;
            }
        </style>
    </head>
    <body>
        <noscript>Offline Image Resizer needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
