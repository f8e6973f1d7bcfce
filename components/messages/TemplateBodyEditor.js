import { useRef, useState } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { LIMITS } from "../../core/limits";
import { MESSAGE_KINDS } from "../../core/messaging/kinds";
import { inPortuguese, PLACEHOLDERS } from "../../core/messaging/placeholders";
import { templateFix, templateProblem } from "../../core/messaging/templateCheck";
import { sendToMyself, useMessageText } from "../../store/send";
import { resetTemplate, usePreviewDraft } from "../../store/setup";
import { colors, radius, space } from "../../theme";
import Button from "../Button";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import TextField from "../inputs/TextField";
import Column from "../layout/Column";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";
import ChatBubble from "./ChatBubble";

const PREVIEWED_LENGTH = 2 * LIMITS.template;

/** One body of a template, in a form whose field is named after its `kind`. */
export default function TemplateBodyEditor({ kind, label }) {
    const { setValue, resetField, trigger } = useFormContext();
    const body = useWatch({ name: kind });
    const preview = useMessageText(usePreviewDraft(kind), body.slice(0, PREVIEWED_LENGTH));
    const fix = templateFix(kind, body);
    const input = useRef(null);
    const cursor = useRef(null);
    // Set only to move the cursor after a chip: a selection that is always controlled fights Android's keyboard.
    const [movedTo, setMovedTo] = useState();

    const write = (text) => setValue(kind, text, { shouldDirty: true, shouldValidate: true });

    function applyFix() {
        write(fix.body);
        cursor.current = null;
    }

    function insert(tag) {
        const { start, end } = cursor.current ?? { start: body.length, end: body.length };
        write(body.slice(0, start) + tag + body.slice(end));
        cursor.current = { start: start + tag.length, end: start + tag.length };
        setMovedTo(cursor.current);
        // The form's own setFocus waits for a timer, and a space typed before then would press the chip again.
        input.current.focus();
    }

    function followCursor({ nativeEvent }) {
        cursor.current = nativeEvent.selection;
        setMovedTo(undefined);
    }

    async function restore() {
        if (!(await resetTemplate(kind))) return;
        resetField(kind, { defaultValue: inPortuguese(MESSAGE_KINDS[kind].body) });
        cursor.current = null;
    }

    return (
        <Column role="group" aria-label={MESSAGE_KINDS[kind].label}>
            <TextField
                name={kind}
                label={label}
                multiline
                style={styles.input}
                inputRef={input}
                selection={movedTo}
                onSelectionChange={followCursor}
                hint={fix && templateProblem(kind, body)}
            />
            {fix && <Button title={fix.title} small onPress={applyFix} />}
            <Row spread>
                <Note style={inRow.fill}>Toque para inserir:</Note>
                <Note color={body.length > LIMITS.template ? colors.danger : colors.quiet}>
                    {body.length}/{LIMITS.template}
                </Note>
            </Row>
            <Row wrap>
                {MESSAGE_KINDS[kind].placeholders
                    .map((name) => PLACEHOLDERS[name])
                    .map(({ label: title, tag }) => (
                        <Chip
                            key={tag}
                            title={title}
                            label={`Inserir ${title}`}
                            onPress={() => insert(tag)}
                        />
                    ))}
            </Row>
            <FieldFrame
                label="Como vai chegar"
                hint="Use *asteriscos* para negrito e _sublinhados_ para itálico."
            >
                <View style={styles.wall}>
                    <ChatBubble text={preview} label="Prévia" />
                </View>
            </FieldFrame>
            <Row wrap>
                <Button
                    title="Testar comigo"
                    kind="chat"
                    icon="logo-whatsapp"
                    small
                    style={inRow.grow}
                    onPress={async () =>
                        (await trigger(kind, { shouldFocus: true })) && sendToMyself(preview)
                    }
                />
                <Button title="Restaurar padrão" small style={inRow.grow} onPress={restore} />
            </Row>
        </Column>
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 170 },
    wall: {
        padding: space.md,
        paddingLeft: space.xl,
        borderRadius: radius.card,
        backgroundColor: colors.chatWall,
    },
});
