import { composeMessage, previewDraft } from "../../core/messaging/compose";
import { ANYONE } from "../../core/messaging/drafts";
import { kindOf, labelOf } from "../../core/messaging/kinds";
import { usesPlaceholder } from "../../core/messaging/placeholders";
import { isOwn, LINK_TEMPLATE, ownDraft, templateOf } from "../../core/messaging/templates";
import * as edits from "../../data/edits/setup";
import { exampleVisit } from "../../data/queries/situation";
import { actionOf, currentSetup, useSetup, writeBook } from "../runtime/book";
import { useSalonClock } from "../runtime/clock";
import { choose, confirmThen } from "../runtime/sheets";
import { useQuery } from "../runtime/useQuery";
import { useSalon } from "./send";

export const saveTemplate = actionOf(edits.saveTemplate);

export const resetTemplate = ({ id, kind }) =>
    confirmThen(["Restaurar o texto padrão?", "O texto que você escreveu será apagado.", "Restaurar"], () =>
        saveTemplate({ id, body: kindOf({ kind }).body }),
    );

export const deleteTemplate = (template) =>
    confirmThen(
        [
            `Excluir o modelo ${labelOf(template)}?`,
            "As mensagens já enviadas continuam no histórico.",
            "Excluir",
        ],
        () => writeBook(edits.deleteTemplate, template.id),
    );

/** A function from a template to the words that a client would get, or undefined while the example is read. */
export function usePreview() {
    const clock = useSalonClock();
    const salon = useSalon();
    const example = useQuery(exampleVisit, clock);
    return (
        example &&
        ((template, options) => composeMessage(previewDraft(template, example, clock), salon, options))
    );
}

/** Whether the template of this kind has a place for a reason. */
export const useSendsReason = (kind) =>
    usesPlaceholder(templateOf({ kind }, useSetup().templates).body, "reason");

/** Her booking link with words around it, even if she has deleted that template. */
export const useLinkDraft = () =>
    ownDraft(useSetup().templates.find(({ id }) => id === LINK_TEMPLATE.id) ?? LINK_TEMPLATE, ANYONE);

/** Resolves to one of her own templates, to null for a new one, or to undefined when she backs out. */
export const chooseOwnTemplate = () =>
    choose("Qual mensagem?", null, [
        ...currentSetup()
            .templates.filter(isOwn)
            .map((template) => ({ label: labelOf(template), value: template })),
        { label: "Escrever uma nova", value: null, kind: "primary" },
    ]);
