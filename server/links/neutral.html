<!doctype html>
<html lang="pt-BR">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#F79489" />
        <meta name="robots" content="noindex" />
        <title>{{name}}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/paginas/style.css" />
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
</html>
