// The workbook's sheets. A column is `[heading, format, value]`, where `value(row, book)` gives the cell.
import { formatBirthday } from "../../core/birthday.js";
import { sortedBy } from "../../core/lists.js";
import { PAYMENT_METHODS } from "../../core/payments.js";
import { formatPhone } from "../../core/phone.js";
import { replayStock } from "../../core/stock.js";
import { joinList } from "../../core/text.js";
import { dateIn } from "../../core/time.js";
import { isOn, STATUS_LABELS } from "../../core/visits.js";

const clientName = ({ clientId }, book) => book.clientNames.get(clientId);

/** Each month's figures, by the rules of the app's report. Deposits for visits still ahead aren't revenue yet. */
function monthlyTotals({ short, zone }) {
    const months = new Map();
    function add(date, figure, cents) {
        const month = `${date.slice(0, 7)}-01`;
        if (!months.has(month)) months.set(month, { month, served: 0, kept: 0, expenses: 0, takings: 0 });
        months.get(month)[figure] += cents;
    }
    for (const { start, status, heldCents } of short.appointment)
        if (heldCents > 0 && status !== "scheduled")
            add(dateIn(zone, start), isOn({ status }) ? "served" : "kept", heldCents);
    for (const { date, amountCents } of short.expense) add(date, "expenses", amountCents);
    for (const { paidAt, cents } of short.payment) add(dateIn(zone, paidAt), "takings", cents);
    return sortedBy([...months.values()], ({ month }) => month);
}

export const SHEETS = {
    "Totais por mês": {
        rows: monthlyTotals,
        columns: [
            ["Mês", "month", ({ month }) => month],
            ["Atendimentos", "money", ({ served }) => served],
            ["Faltas e cancelamentos", "money", ({ kept }) => kept],
            ["Receita", "money", ({ served, kept }) => served + kept],
            ["Despesas", "money", ({ expenses }) => expenses],
            ["Lucro", "money", ({ served, kept, expenses }) => served + kept - expenses],
            ["Entradas", "money", ({ takings }) => takings],
        ],
    },
    Clientes: {
        rows: (book) => book.whole("client"),
        isLeftOut: ({ deletedAt }) => deletedAt,
        columns: [
            ["Nome", "text", ({ name }) => name],
            ["Telefone", "label", ({ phone }) => formatPhone(phone ?? "")],
            ["Aniversário", "label", formatBirthday],
            ["Crédito", "money", ({ id }, book) => book.credits.get(id) ?? 0],
            ["Observações", "text", ({ notes }) => notes],
        ],
    },
    Atendimentos: {
        rows: (book) => book.whole("appointment"),
        columns: [
            ["Início", "instant", ({ start }) => start],
            ["Fim", "instant", ({ end }) => end],
            ["Cliente", "text", clientName],
            [
                "Serviços",
                "text",
                ({ serviceIds }, book) =>
                    joinList(serviceIds.flatMap((id) => book.serviceNames.get(id) ?? [])),
            ],
            ["Situação", "label", ({ status }) => STATUS_LABELS[status]],
            ["Valor", "money", ({ priceCents }) => priceCents],
            ["Recebido", "money", ({ id }, book) => book.held.get(id) ?? 0],
            ["Observações", "text", ({ notes }) => notes],
        ],
    },
    Pagamentos: {
        rows: (book) => book.whole("payment"),
        columns: [
            ["Data", "instant", ({ paidAt }) => paidAt],
            ["Cliente", "text", clientName],
            ["Valor", "money", ({ cents }) => cents],
            ["Forma", "label", ({ method }) => PAYMENT_METHODS[method]],
        ],
    },
    Despesas: {
        rows: (book) => book.whole("expense"),
        columns: [
            ["Data", "date", ({ date }) => date],
            ["Categoria", "label", ({ category }) => category],
            ["Valor", "money", ({ amountCents }) => amountCents],
            ["Descrição", "text", ({ description }) => description],
        ],
    },
    Estoque: {
        rows: (book) => book.whole("product"),
        columns: [
            ["Produto", "text", ({ name }) => name],
            [
                "Quantidade",
                "number",
                ({ id }, book) => replayStock((book.movements.get(id) ?? []).map(({ delta }) => delta)),
            ],
            ["Unidade", "label", ({ unit }) => unit],
            ["Mínimo", "number", ({ minQuantity }) => minQuantity],
            ["Custo por unidade", "money", ({ unitCostCents }) => unitCostCents],
        ],
    },
};
