// Runs before the app, in syntax that any browser reads. Safari before 16.4 can't parse the app's regular expressions.
window.addEventListener("error", function (event) {
    const splash = document.getElementById("splash");
    if (splash && event.error instanceof SyntaxError) {
        splash.textContent =
            "Este navegador é antigo demais para abrir a agenda. Atualize-o. No iPhone, é preciso o iOS 16.4 ou mais novo.";
    }
});
