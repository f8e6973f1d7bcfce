// The payment page. The code rides in the link's fragment, which the server never sees, and is written as text only.
import { formatMoney } from "../core/money.js";
import { codeInFragment, readPixCode } from "../core/pixCode.js";
import { renderSVG } from "./qr.js";

const byId = (id) => document.getElementById(id);

const codeInLink = () => codeInFragment(location.hash.slice(1));

function show() {
    const code = codeInLink();
    const charge = readPixCode(code);
    byId("damaged").hidden = Boolean(charge);
    byId("charge").hidden = !charge;
    byId("amount").textContent = charge?.amountCents ? formatMoney(charge.amountCents) : "Pix";
    byId("outcome").textContent = "";
    if (!charge) return;
    byId("payee").textContent = `Para ${charge.name}`;
    byId("code").textContent = code;
    byId("qr").src = `data:image/svg+xml,${encodeURIComponent(renderSVG(code, { ecc: "M", border: 4 }))}`;
}

async function copy() {
    try {
        await navigator.clipboard.writeText(codeInLink());
        byId("outcome").textContent = "Código copiado!";
    } catch {
        getSelection().selectAllChildren(byId("code"));
        byId("outcome").textContent = "Não deu para copiar. Segure o código abaixo e escolha Copiar.";
    }
}

byId("copy").addEventListener("click", copy);
addEventListener("hashchange", show);
show();
