// What a visit costs and what she has received for it. `receivedCents` is stored only where `paymentStatus`
// doesn't already say it: a visit stored as paid has received its price, and an unpaid one nothing.
import { ascending, isSameValue, pick, sum } from "./lists.js";
import { formatMoney } from "./money.js";

export const PAYMENT_METHODS = { pix: "Pix", cash: "Dinheiro", card: "Cartão", other: "Outro" };

export const PAYMENT = ["receivedCents", "paidAt", "paymentMethod", "earlierPayments", "priceBeforePayment"];

const PAYMENTS_REMEMBERED = 20;

export const isPaid = (visit) => visit.paymentStatus === "paid";

export const receivedOf = (visit) => visit.receivedCents ?? (isPaid(visit) ? visit.priceCents : 0);

export const balanceOf = (visit) => Math.max(0, visit.priceCents - receivedOf(visit));

export const totalPrice = (items) => sum(items, (item) => item.priceCents);

export const totalBalance = (visits) => sum(visits, balanceOf);

export const isChargeable = (visit) => balanceOf(visit) > 0;

export const isOwing = (visit) => visit.status === "completed" && isChargeable(visit);

/** The visit with another price or another amount received; whether it is paid follows from the two. */
export function withMoney(visit, { priceCents = visit.priceCents, receivedCents = receivedOf(visit) }) {
    const { receivedCents: _before, ...rest } = visit;
    const isCovered = receivedCents >= priceCents && (receivedCents > 0 || Boolean(visit.paidAt));
    return {
        ...rest,
        priceCents,
        paymentStatus: isCovered ? "paid" : "unpaid",
        ...(receivedCents !== (isCovered ? priceCents : 0) && { receivedCents }),
    };
}

/** `earlierPayments` holds a line "cents,method,instant" for how things stood after each payment but the last. */
const earlierOf = (visit) =>
    (visit.earlierPayments?.split("\n") ?? []).filter((line) => parseInt(line, 10) < receivedOf(visit));

/** `priceBefore` is the price that a discount or a higher amount has just replaced. */
export function withPayment(visit, { cents, method, paidAt, priceBefore }) {
    const received = receivedOf(visit);
    const last = received > 0 ? [[received, visit.paymentMethod, visit.paidAt].join()] : [];
    return {
        ...withMoney(visit, { receivedCents: received + cents }),
        paymentMethod: method,
        paidAt,
        priceBeforePayment: priceBefore === visit.priceCents ? null : priceBefore,
        earlierPayments: [...earlierOf(visit), ...last].slice(-PAYMENTS_REMEMBERED).join("\n") || null,
    };
}

export function withoutLastPayment(visit) {
    const earlier = earlierOf(visit);
    const [cents, method, paidAt] = earlier.pop()?.split(",") ?? [0];
    // A payment that changes the price settles it, so any other price is one that she has typed since.
    const priceCents =
        (visit.priceCents === receivedOf(visit) ? visit.priceBeforePayment : null) ?? visit.priceCents;
    return {
        ...withMoney({ ...visit, paidAt: paidAt || null }, { priceCents, receivedCents: Number(cents) }),
        priceBeforePayment: null,
        paymentMethod: method || null,
        earlierPayments: earlier.join("\n") || null,
    };
}

export const withoutPayments = (visit) => withoutLastPayment({ ...visit, earlierPayments: null });

/** A plain upload may know nothing of part payments: a changed `paymentStatus` decides, and a deposit stays. */
export function withPlainPayment(visit, stored) {
    const isChanged = visit.paymentStatus !== stored?.paymentStatus;
    if (isSameValue(visit.receivedCents, null)) {
        const keepsDeposit = !isChanged && !isPaid(visit) && stored.receivedCents;
        return keepsDeposit ? withMoney({ ...visit, ...pick(stored, PAYMENT) }, {}) : visit;
    }
    const derived = withMoney(visit, {});
    return isChanged && isPaid(derived) !== isPaid(visit) ? { ...visit, receivedCents: null } : derived;
}

/**
 * What `amountCents` means for these visits, oldest first: `{ visit, cents }`, with each one's share.
 * Unless it is a deposit it settles them, so a lower or a higher amount comes with the changed price.
 */
export function shareOut(visits, { amountCents = totalBalance(visits), isDeposit } = {}) {
    const keepsPrices = isDeposit && amountCents < totalBalance(visits);
    let left = amountCents;
    return [...visits].sort(ascending((visit) => visit.start)).map((visit, index) => {
        const cents = index === visits.length - 1 ? left : Math.min(left, balanceOf(visit));
        left -= cents;
        const isRepriced = !keepsPrices && cents !== balanceOf(visit);
        return {
            visit: isRepriced ? withMoney(visit, { priceCents: receivedOf(visit) + cents }) : visit,
            cents,
        };
    });
}

export function paymentWords(visit) {
    const received = receivedOf(visit);
    if (received > visit.priceCents) return `Pago · ${formatMoney(received - visit.priceCents)} a mais`;
    if (isPaid(visit)) return visit.paymentMethod ? `Pago · ${PAYMENT_METHODS[visit.paymentMethod]}` : "Pago";
    if (visit.priceCents === 0) return "Sem cobrança";
    if (received === 0) return isOwing(visit) ? "A receber" : "Não pago";
    return isOwing(visit) ? `Faltam ${formatMoney(balanceOf(visit))}` : `Sinal de ${formatMoney(received)}`;
}
