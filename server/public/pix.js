// The payment page's copy button.
const byId = (id) => document.getElementById(id);

byId("copy").addEventListener("click", async () => {
    try {
        await navigator.clipboard.writeText(byId("code").textContent);
        byId("outcome").textContent = "Código copiado!";
    } catch {
        getSelection().selectAllChildren(byId("code"));
        byId("outcome").textContent = "Não deu para copiar. Segure o código abaixo e escolha Copiar.";
    }
});
