<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>Firmstead preview</title>
        <style>
            @font-face {
                font-family: Inter-Regular;
                src: url(/fonts/Inter-Regular.ttf);
            }
            @font-face {
                font-family: Inter-Medium;
                src: url(/fonts/Inter-Medium.ttf);
            }
            @font-face {
                font-family: Inter-SemiBold;
                src: url(/fonts/Inter-SemiBold.ttf);
            }
            @font-face {
                font-family: Inter-Bold;
                src: url(/fonts/Inter-Bold.ttf);
            }
            @font-face {
                font-family: MaterialDesignIcons;
                src: url(/fonts/MaterialDesignIcons.ttf);
            }
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            #root {
                display: flex;
                flex-direction: column;
            }
            input,
            textarea {
                outline: none;
            }
            /* As in Yoga, a text can shrink below the width of its longest word. */
            :where([dir='auto']) {
                min-width: 0;
            }
            /* FlashList mounts every row inside display: none, which inactive screens use. */
            [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
            /* As on a device, a swipe that starts on a board's card scrolls. */
            [data-testid='board-card'] {
                touch-action: auto !important;
            }
        </style>
        <script>
            // Once a card is lifted, the touch drags it instead.
            const preventScrollDuringDrag = (event) => {
                if (document.querySelector('[data-testid="dragged-card"]')) {
                    event.preventDefault();
                }
            };
            document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
        </script>
    </head>
    <body>
        <div id="root" data-api-url="API_URL"></div>
        <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
    </body>
</html>
