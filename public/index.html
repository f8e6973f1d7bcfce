<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, shrink-to-fit=no, interactive-widget=resizes-content"
        />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon.png" />
        <script src="/oldBrowser.js" defer></script>
        <!-- fonts -->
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
                flex: 1;
            }
            #splash {
                position: fixed;
                inset: 0;
                z-index: 1;
                display: grid;
                place-content: center;
                justify-items: center;
                padding: 24px;
                background: #f79489;
                color: #3d1404;
                font:
                    600 17px/1.4 system-ui,
                    sans-serif;
                text-align: center;
            }
            #splash svg {
                width: 240px;
                height: 240px;
            }
            #splash p {
                margin: 0;
            }
            #splash a {
                padding: 12px;
                color: inherit;
                visibility: hidden;
                animation: appear 0s 20s forwards;
            }
            @keyframes appear {
                to {
                    visibility: visible;
                }
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <div id="splash" role="status">
            <div aria-hidden="true"><!-- mark --></div>
            <p>Abrindo sua agenda…</p>
            <noscript>Ative o JavaScript do navegador para continuar.</noscript>
            <a href="/">Está demorando? Confira a internet e toque aqui.</a>
        </div>
    </body>
</html>
