<!doctype html>
<html lang="pt-BR">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#F79489" />
        <meta name="robots" content="noindex" />
        <title>{{name}} · Pagar com Pix</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/paginas/style.css" />
        <script type="module" src="/paginas/pix.js"></script>
    </head>
    <body>
        <header>
            <p>{{name}}</p>
            <h1>{{amount}}</h1>
        </header>
        <main>
            <div class="stack">
                <h2>Para {{payee}}</h2>
                <img id="qr" src="{{qr}}" alt="QR Code do Pix" />
                <button id="copy">Copiar código</button>
                <p id="outcome" class="centered" role="status"></p>
                <p class="hint centered">
                    No aplicativo do banco, escolha Pix Copia e Cola. Confira o nome de quem recebe antes de
                    pagar.
                </p>
                <p id="code">{{code}}</p>
            </div>
        </main>
    </body>
</html>
