// Converts a template that a release before 1.2, or a program, wrote.
import { digestOf } from "../digest.js";
import { LIMITS } from "../limits.js";
import { sortedBy } from "../lists.js";
import { inPortuguese, SPELLINGS } from "./placeholders.js";
import { suspectedFields, withFields } from "./suspectedFields.js";
import { DEFAULT_TEMPLATES } from "./templates.js";

/** For each default, the digests of the bodies that it had in releases 1.0 and 1.1. */
const EARLIER_BODIES = {
    "template-free_times": ["d5cee26fde03406f"],
    "template-birthday": ["3ce9dd10414e9d29"],
    "template-thanks": ["eddd72836272b4c0"],
    "template-deposit": ["88fe7b63dc6d7feb", "e5c6aac9414f8806"],
    "template-own-care": ["16c989741a8c2735"],
    "template-booking_reject": ["52263ef608483243"],
    "template-cancellation": ["21df2c6c4decfdec"],
    "template-own-link": ["0479b6f92a7c6cfa"],
    "template-missed": ["d1c406e40e8316cc"],
    "template-reschedule": ["0563669751bbddf2"],
    "template-pix": ["15f96d9db207dddb"],
    "template-call_back": ["1cf36cd4dadfafc9"],
    "template-reminder": ["80a8d197d091d03d", "0dece5e0f5d36f09", "f29b7deacc47eb3b"],
};

/** The shortest spelling, so that a body at the limit still fits. The editor shows the usual one. */
const shortTag = (name) =>
    `{${
        sortedBy(
            [...SPELLINGS.keys()].filter((each) => SPELLINGS.get(each) === name),
            (each) => each.length,
        )[0]
    }}`;

/**
 * An earlier default becomes today's, unless she has saved it under this release, which writes `ownWords`.
 * Any other body gives the text that it gave in 1.1, which filled pasted fields too.
 */
export function upgradedTemplate(template) {
    const { kind, body, ownWords } = template;
    const digest = typeof ownWords !== "string" && digestOf(inPortuguese(body));
    const usual = DEFAULT_TEMPLATES.find(
        (each) => each.kind === kind && EARLIER_BODIES[each.id]?.includes(digest),
    );
    // A field that this app lacks stays one, so that its message is stopped as before and no client sees it.
    const spell = (name, written) => (name ? shortTag(name) : `{${written}}`);
    const converted = usual?.body ?? withFields(body, suspectedFields(body, ownWords), spell);
    return converted.length > LIMITS.template ? template : { ...template, body: converted };
}
