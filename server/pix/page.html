<head>
    <meta name="robots" content="noindex" />
    <title>{{name}} · Pagar com Pix</title>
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
