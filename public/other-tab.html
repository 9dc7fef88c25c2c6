<!doctype html>
<html lang="en">
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Offline Image Resizer</title>
    <body style="font: 16px/1.5 sans-serif; margin: 20vh 24px; text-align: center">
        <p>Offline Image Resizer is open in another tab. It runs in one at a time, to keep History whole.</p>
        <p><a href="/" style="color: #b80f52; font-weight: bold">Use it here instead</a></p>
    </body>
</html>
