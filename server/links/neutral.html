<head>
    <meta name="robots" content="noindex" />
    <title>{{name}}</title>
</head>
<body>
    <header>
        <h1>{{name}}</h1>
    </header>
    <main>
        <h2>{{heading}}</h2>
        <p class="centered">{{details}}</p>
        <nav class="stack">
            <a class="second {{hideChat}}" href="{{chat}}">Falar no WhatsApp</a>
            <a class="second {{hideBooking}}" href="{{booking}}">Escolher outro horário</a>
        </nav>
    </main>
</body>
