import * as z from "zod";
import { LIMITS } from "../limits.js";
import { labelOf } from "../messaging/kinds.js";
import { inPortuguese } from "../messaging/placeholders.js";
import { templateProblem } from "../messaging/templateCheck.js";
import { isOwn } from "../messaging/templates.js";
import { fold } from "../text.js";
import { words } from "./fields.js";

const withCheckedBody = (kind, fields) =>
    z
        .object({ ...fields, body: z.string(), ownWords: z.string() })
        .refine(({ body, ownWords }) => !templateProblem(kind, body, ownWords), {
            path: ["body"],
            error: ({ input }) => templateProblem(kind, input.body, input.ownWords),
            when: () => true,
        });

/** For `template`, among the salon's `templates`. Only her own have a name. */
export function templateForm(template, templates) {
    if (!isOwn(template)) return withCheckedBody(template.kind);
    const isTaken = (name) =>
        templates.some((other) => other.id !== template.id && fold(labelOf(other)) === fold(name));
    const name = words(LIMITS.label, { missing: "Dê um nome ao modelo." }).refine(
        (text) => text === template.name || !isTaken(text),
        "Você já tem um modelo com este nome.",
    );
    return withCheckedBody(template.kind, { name });
}

export const templateValues = (template) => ({
    ...(isOwn(template) && { name: template.name ?? "" }),
    body: inPortuguese(template.body),
    ownWords: template.ownWords ?? "",
});
