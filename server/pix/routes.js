// The page behind {pixlink}. The link gives the amount and the txid, and the salon's present key does the rest.
import { renderSVG } from "uqr";
import { paymentToken, readPaymentToken } from "../../core/linkTokens.js";
import { formatMoney } from "../../core/money.js";
import { chargeCode } from "../../core/pixCode.js";
import { neutralPage } from "../links/neutral.js";
import { addSignedRoutes } from "../links/signed.js";
import { pageFrom, sendPage } from "../pages.js";
import { isSameSecret } from "../secrets.js";

const render = pageFrom(new URL("page.html", import.meta.url));

function read({ business, secret }, end) {
    const terms = readPaymentToken(end);
    return terms && business.pixKey && isSameSecret(paymentToken(secret, terms), terms.token) ? terms : null;
}

function serve({ business, found: terms }, _request, reply) {
    const code = chargeCode(business, terms);
    const html = render({
        name: business.name,
        payee: business.merchantName || business.name,
        amount: formatMoney(terms.amountCents),
        code,
        qr: `data:image/svg+xml,${encodeURIComponent(renderSVG(code, { ecc: "M", border: 4 }))}`,
    });
    return sendPage(reply, { status: 200, html });
}

export async function pixRoutes(app, { db }) {
    addSignedRoutes(app, db, { prefix: "/p", method: "GET", read, serve });
    // Charges that are already in clients' chats lead here.
    app.get("/pix", (_request, reply) => sendPage(reply, { status: 404, html: neutralPage(null) }));
}
