<head>
    <meta property="og:title" content="{{name}}" />
    <meta property="og:description" content="Escolha um horário e faça o seu pedido." />
    <title>{{name}} · Agendar horário</title>
    <script type="module" src="/paginas/booking.js"></script>
</head>
<body>
    <header>
        <p>Agende seu horário</p>
        <h1>{{name}}</h1>
    </header>
    <main data-offer="{{offer}}">
        <h2 id="notice" tabindex="-1">{{notice}}</h2>
        <a class="first {{hideChat}}" href="{{chat}}">Falar no WhatsApp</a>
        <div id="receipt" class="stack" hidden>
            <p id="asked" class="summary lines"></p>
            <p id="address" class="summary"></p>
            <p id="reply" class="centered"></p>
            <a id="chat" class="first">Avisar no WhatsApp</a>
            <button id="again" type="button" class="second">Pedir outro horário</button>
        </div>
        <noscript>Ative o JavaScript para ver os horários.</noscript>
        <form hidden novalidate>
            <fieldset>
                <legend>Serviço</legend>
                <div id="services" class="stack"></div>
                <p id="serviceId-error" class="error" role="alert"></p>
            </fieldset>
            <fieldset id="when" hidden>
                <legend>Dia</legend>
                <div id="days" class="strip"></div>
            </fieldset>
            <fieldset>
                <legend>Horário</legend>
                <div id="slots" class="grid"></div>
                <p id="slots-hint" class="hint" role="status"></p>
                <a id="wait" class="second" hidden>Me avise se vagar</a>
                <button id="retry" type="button" class="second" hidden>Tentar de novo</button>
                <p id="start-error" class="error" role="alert"></p>
            </fieldset>
            <div>
                <label for="name">Seu nome</label>
                <input id="name" name="name" autocomplete="name" aria-describedby="name-error" />
                <p id="name-error" class="error" role="alert"></p>
            </div>
            <div>
                <label for="phone">Seu WhatsApp, com DDD</label>
                <input id="phone" name="phone" type="tel" autocomplete="tel" aria-describedby="phone-error" />
                <p id="phone-error" class="error" role="alert"></p>
            </div>
            <p id="form-error" class="error" role="alert"></p>
            <button id="send">Pedir horário</button>
        </form>
    </main>
</body>
