<head>
    <meta name="robots" content="noindex" />
    <title>{{name}} · Seu horário</title>
</head>
<body>
    <header>
        <p>Seu horário</p>
        <h1>{{name}}</h1>
    </header>
    <main>
        <h2>{{heading}}</h2>
        <p class="centered lines">{{details}}</p>
        <form method="post" class="stack">
            <input type="hidden" name="shown" value="{{shown}}" />
            <button class="{{hideYes}}" name="answer" value="yes">Confirmo</button>
            <button class="second {{hideNo}}" name="answer" value="no">Não vou poder</button>
        </form>
        <nav class="stack">
            <a class="second {{hideChat}}" href="{{chat}}">Falar no WhatsApp</a>
            <a class="second {{hideBooking}}" href="{{booking}}">Escolher outro horário</a>
        </nav>
    </main>
</body>
