// The booking page. Everything that comes from the salon is written as text, never as HTML.
const LOST_CONNECTION = "Sem conexão. Confira a internet e tente de novo.";
const DAY_IS_FULL = "Este dia não tem mais horários livres. Escolha outro dia.";
const ALREADY_ACCEPTED = "O seu primeiro pedido já foi aceito. Para mudar algo, fale no WhatsApp.";

const byId = (id) => document.getElementById(id);
const form = document.querySelector("form");
const offer = JSON.parse(document.querySelector("main").dataset.offer || "null");
const chosen = (name) => new FormData(form).get(name);
const words = (value, timeZone, options) => new Date(value).toLocaleString("pt-BR", { timeZone, ...options });
const randomId = () => crypto.getRandomValues(new Uint32Array(4)).join("-");
const DAY_AND_MONTH = { day: "2-digit", month: "2-digit" };
const CLOCK = { hour: "2-digit", minute: "2-digit" };

let days = [];
/** The day that she picked, or picked a time on. It stays chosen even when full, so no tap lands on another day. */
let wantedDate;
let latestLoad = 0;
/** The last request sent. Sending the same again repeats its id, so a lost answer can't make two. */
let attempt = {};
/** The same for every send until a receipt, so that a correction takes the place of what a lost answer hid. */
let formId = randomId();

function choice(name, value, title, detail, checked) {
    const element = (tag, properties) => Object.assign(document.createElement(tag), properties);
    const face = element("span", { textContent: `${title} ` });
    if (detail) face.append(element("small", { textContent: detail }));
    const label = element("label", { className: "choice" });
    label.append(element("input", { type: "radio", name, value, checked }), face);
    return label;
}

function showError(field, message) {
    for (const error of form.querySelectorAll(".error")) error.textContent = "";
    if (!message) return;
    const place = byId(`${field}-error`) ?? byId("form-error");
    place.textContent = message;
    place.scrollIntoView({ block: "center" });
    byId(field)?.focus();
}

/** With no time to pick, she can ask in the chat to be told of one. */
function offerToWait(day) {
    const service = offer.services.find(({ id }) => id === chosen("serviceId"));
    const when = day
        ? `para ${words(day.date, "UTC", { weekday: "long", ...DAY_AND_MONTH })}`
        : "nos próximos dias";
    byId("wait").href =
        `${offer.chat}?text=${encodeURIComponent(`Oi! Me avise se vagar um horário de ${service.name} ${when}?`)}`;
    byId("wait").hidden = false;
}

/** A full day is listed, but not one on which the salon is closed, nor what is left of today. */
const isListed = ({ date, slots }, index) =>
    slots.length > 0 ||
    date === wantedDate ||
    (index > 0 && offer.weekdays.includes(new Date(date).getUTCDay()));

function showSlots() {
    const day = days.find(({ date }) => date === chosen("date"));
    byId("slots").replaceChildren(
        ...(day?.slots ?? []).map((start) => choice("start", start, words(start, offer.timezone, CLOCK))),
    );
    byId("slots-hint").textContent = day?.slots.length === 0 ? DAY_IS_FULL : "";
    byId("wait").hidden = true;
    if (day?.slots.length === 0) offerToWait(day);
}

function showDays(offered, hint) {
    const hasTimes = offered.some((day) => day.slots.length > 0);
    days = hasTimes ? offered.filter(isListed) : [];
    const selected = days.find((day) => day.date === wantedDate) ?? days.find((day) => day.slots.length > 0);
    const dayChoice = ({ date }) =>
        choice(
            "date",
            date,
            words(date, "UTC", { weekday: "short" }),
            words(date, "UTC", DAY_AND_MONTH),
            date === selected.date,
        );
    byId("days").replaceChildren(...days.map(dayChoice));
    days.forEach(({ slots }, index) =>
        byId("days").children[index].classList.toggle("full", slots.length === 0),
    );
    byId("when").hidden = days.length === 0;
    byId("days").querySelector(":checked")?.scrollIntoView({ block: "nearest", inline: "center" });
    showSlots();
    if (!hasTimes && offered.length > 0) offerToWait();
    if (!hasTimes) byId("slots-hint").textContent = hint ?? "Não há horários livres nos próximos dias.";
}

/** The server's answer with its `status`; a lost connection reads as an `error` too. */
async function call(path, options) {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 20_000);
    try {
        const response = await fetch(`/public/${offer.slug}${path}`, {
            ...options,
            signal: controller.signal,
        });
        return { ...(await response.json()), status: response.status };
    } catch {
        return { error: LOST_CONNECTION };
    }
}

function showServices(chosenId) {
    const reais = (cents) => (cents / 100).toLocaleString("pt-BR", { style: "currency", currency: "BRL" });
    byId("services").replaceChildren(
        ...offer.services.map(({ id, name, duration, priceCents }) =>
            choice("serviceId", id, name, `${duration} · ${reais(priceCents)}`, id === chosenId),
        ),
    );
}

async function loadPrices() {
    const { services = [] } = await call("");
    for (const service of offer.services)
        service.priceCents = (services.find(({ id }) => id === service.id) ?? service).priceCents;
    showServices(chosen("serviceId"));
}

async function loadDays() {
    const load = ++latestLoad;
    byId("retry").hidden = true;
    showDays([], "Buscando horários…");
    const answer = await call(`?serviceId=${encodeURIComponent(chosen("serviceId"))}`);
    if (load !== latestLoad) return;
    // The page itself says that the link is closed.
    if (answer.open === false) location.reload();
    showDays(answer.days ?? [], answer.error);
    // Asking again can't mend what she chose.
    byId("retry").hidden = Boolean(answer.days ?? answer.field);
}

/** It shows what the server holds, which is the first request if that was accepted before her correction came. */
function showReceipt({ status, name, phone, serviceId, start, terms, address, chat }) {
    const service = offer.services.find(({ id }) => id === serviceId);
    const when = words(start, offer.timezone, { weekday: "long", ...DAY_AND_MONTH, ...CLOCK });
    const isAccepted = status === "accepted";
    attempt = {};
    formId = randomId();
    form.hidden = true;
    byId("notice").textContent = isAccepted ? ALREADY_ACCEPTED : "Pedido enviado! Aguarde a confirmação.";
    byId("asked").textContent = [name, when, service.name, terms].filter(Boolean).join("\n");
    byId("address").textContent = address ? `Endereço: ${address}` : "";
    byId("reply").textContent =
        `A resposta chega no WhatsApp ${phone.replace(" ", "\u00a0").replace("-", "-\u2060")}.`;
    byId("chat").href = chat;
    byId("receipt").hidden = false;
    byId("notice").focus();
}

function askAgain() {
    byId("notice").textContent = "";
    byId("receipt").hidden = true;
    form.hidden = false;
    showError();
    byId("services").querySelector(":checked").focus();
    loadDays();
}

async function send() {
    const request = Object.fromEntries(
        ["name", "phone", "serviceId", "start"].map((name) => [name, chosen(name)]),
    );
    if (!request.serviceId) return showError("serviceId", "Escolha um serviço.");
    if (days.length === 0) return loadDays();
    if (!request.start) return showError("start", "Escolha um horário.");

    request.priceCents = offer.services.find(({ id }) => id === request.serviceId).priceCents;
    const content = JSON.stringify(request);
    if (attempt.content !== content) attempt = { content, id: randomId() };
    const answer = await call("/requests", {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ ...request, id: attempt.id, formId }),
    });
    if (answer.status === 201) return showReceipt(answer);
    if (answer.status === 409) await (answer.field === "priceCents" ? loadPrices() : loadDays());
    return showError(answer.field, answer.error);
}

function start() {
    const isOnly = offer.services.length === 1;
    showServices(isOnly && offer.services[0].id);
    form.hidden = false;
    showDays(offer.days ?? [], isOnly ? undefined : "Escolha um serviço para ver os horários.");

    form.addEventListener("input", () => showError());
    form.addEventListener("change", ({ target }) => {
        if (target.name === "serviceId") loadDays();
        if (target.name === "date" || target.name === "start") wantedDate = chosen("date");
        if (target.name === "date") showSlots();
    });
    byId("again").addEventListener("click", askAgain);
    byId("retry").addEventListener("click", loadDays);
    form.addEventListener("submit", async (event) => {
        event.preventDefault();
        const button = byId("send");
        button.disabled = true;
        await send();
        button.disabled = false;
    });
}

if (offer) start();
