import { linesBeyond, linesOf, withLines } from "../../core/notes";
import { Refusal } from "../../core/refusal";
import { readBook } from "../runtime/book";

/** A form's `fields`, keeping any line that another phone added to the notes of `saved` while the form was open. */
export async function withUnseenNotes(type, saved, fields) {
    if (!saved || fields.notes === undefined) return fields;
    const current = await readBook((sql) => sql.find(type, saved.id));
    const unseen = linesBeyond(linesOf(current?.notes), `${saved.notes}\n${fields.notes}`);
    const { notes, otherNotes } = withLines(fields.notes, unseen);
    if (otherNotes)
        throw new Refusal(
            `Outro aparelho anotou “${otherNotes}”, e tudo junto não cabe. Encurte o seu texto.`,
            { field: "notes" },
        );
    return { ...fields, notes };
}
