import { fold } from "../text.js";

/** `tag` is what a chip inserts; the key and each of `also` are read as the same placeholder. */
export const PLACEHOLDERS = {
    client: { label: "Cliente", tag: "{cliente}", also: ["nome"] },
    date: { label: "Data", tag: "{data}", also: ["dia"] },
    time: { label: "Hora", tag: "{hora}", also: ["horario"] },
    service: { label: "Serviço", tag: "{serviço}", also: ["servicos"] },
    price: { label: "Valor", tag: "{valor}", also: ["preco"] },
    business: { label: "Salão", tag: "{salão}", also: ["negocio"] },
    pixcode: { label: "Código Pix", tag: "{pix}", also: ["codigopix"] },
    pixlink: { label: "Link do Pix", tag: "{pixlink}", also: ["linkpix", "linkdopix"] },
    reason: { label: "Motivo", tag: "{motivo}", also: [] },
};

export const spellingOf = (written) => fold(written).replace(/[{} ]/g, "");

/** Every accepted spelling, with the placeholder that it names. */
export const SPELLINGS = new Map(
    Object.entries(PLACEHOLDERS).flatMap(([name, { tag, also }]) =>
        [tag, name, ...also].map((written) => [spellingOf(written), name]),
    ),
);

/** Cuts text into `{ text }` for her words and `{ written, name }` for each placeholder; `name` may be unknown. */
export const splitPlaceholders = (text) =>
    text
        .split(/(\{+[^{}\n]*\}+)/)
        .map((piece, index) =>
            index % 2 ? { written: piece, name: SPELLINGS.get(spellingOf(piece)) } : { text: piece },
        );

export const usesPlaceholder = (body, name) => splitPlaceholders(body).some((part) => part.name === name);

/** The same body with each known placeholder under its Portuguese name, as the editor shows it. */
export const inPortuguese = (body) =>
    splitPlaceholders(body)
        .map(({ text, written, name }) => text ?? PLACEHOLDERS[name]?.tag ?? written)
        .join("");
