import { useRef, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { LIMITS } from "../../core/limits";
import { linksLeftOut } from "../../core/messaging/compose";
import { kindOf } from "../../core/messaging/kinds";
import { PLACEHOLDERS } from "../../core/messaging/placeholders";
import { pastedDoubt, templateFix, templateProblem } from "../../core/messaging/templateCheck";
import { useSalon } from "../../store/messages/send";
import { colors } from "../../theme";
import Button from "../Button";
import Chip from "../inputs/Chip";
import TextField from "../inputs/TextField";
import Column from "../layout/Column";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";
import Notice from "../Notice";

const LEAST_HEIGHT = 140;

/** The body of a template of this `kind`, with a chip for each field that fits it. */
export default function TemplateBodyEditor({ kind }) {
    const { setValue } = useFormContext();
    const [body, ownWords] = useWatch({ name: ["body", "ownWords"] });
    const doubt = pastedDoubt(kind, body, ownWords);
    const [height, setHeight] = useState(LEAST_HEIGHT);
    const salon = useSalon();
    const fix = templateFix(kind, body, ownWords);
    const input = useRef(null);
    const cursor = useRef(null);
    // Set only to move the cursor after a chip: a selection that is always controlled fights Android's keyboard.
    const [movedTo, setMovedTo] = useState();

    const write = (text) => setValue("body", text, { shouldDirty: true, shouldValidate: true });

    function applyFix() {
        write(fix.body);
        cursor.current = null;
    }

    function keepWords() {
        const kept = ownWords.split("\n").filter((words) => words && body.includes(words));
        setValue("ownWords", [...kept, doubt.written].join("\n"), { shouldDirty: true });
    }

    function insert(tag) {
        const { start, end } =
            cursor.current?.end <= body.length ? cursor.current : { start: body.length, end: body.length };
        const upToCursor = body.slice(0, start).replace(/[\p{L}\p{N}}]$/u, "$& ") + tag;
        write(upToCursor + body.slice(end));
        cursor.current = { start: upToCursor.length, end: upToCursor.length };
        setMovedTo(cursor.current);
        // The form's own setFocus waits for a timer, and a space typed before then would press the chip again.
        input.current.focus();
    }

    function followCursor({ nativeEvent }) {
        cursor.current = nativeEvent.selection;
        setMovedTo(undefined);
    }

    return (
        <Column gap="sm">
            <TextField
                name="body"
                label="Mensagem"
                multiline
                style={{ minHeight: height }}
                onContentSizeChange={({ nativeEvent }) =>
                    setHeight(Math.max(LEAST_HEIGHT, nativeEvent.contentSize.height))
                }
                inputRef={input}
                selection={movedTo}
                onSelectionChange={followCursor}
                hint={(fix || doubt) && templateProblem(kind, body, ownWords)}
            />
            {fix && <Button title={fix.title} small onPress={applyFix} />}
            {doubt && <Button title={`Manter ${doubt.written} como texto`} small onPress={keepWords} />}
            <Row spread>
                <Note style={inRow.fill}>Toque para inserir:</Note>
                <Note color={body.length > LIMITS.template ? colors.danger : colors.quiet}>
                    {body.length}/{LIMITS.template}
                </Note>
            </Row>
            <Row wrap>
                {kindOf({ kind })
                    .fields.map((name) => PLACEHOLDERS[name])
                    .map(({ label: title, tag, gives }) => (
                        <Chip
                            key={tag}
                            title={title}
                            detail={gives}
                            label={`Inserir ${title} ${gives}`}
                            onPress={() => insert(tag)}
                        />
                    ))}
            </Row>
            {linksLeftOut(body, salon).map((why) => (
                <Notice key={why} text={why} />
            ))}
            <Note>Use *asteriscos* para negrito e _sublinhados_ para itálico.</Note>
        </Column>
    );
}
