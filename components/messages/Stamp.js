import { bareCodeDraft } from "../../core/messaging/drafts";
import { takeBackMessage, useIsSending } from "../../store/send";
import Button from "../Button";
import Column from "../layout/Column";
import Row from "../layout/Row";
import SendButton from "./SendButton";
import StampText from "./StampText";

/** The log's `message` for a draft, with the ways to correct or repeat it. `resend` is the draft to send again. */
export default function Stamp({ message, resend }) {
    const isSending = useIsSending();
    return (
        <Column gap="xs">
            <StampText message={message} />
            <Row wrap>
                {!message.skipped && <SendButton draft={resend} title="Reenviar" small />}
                {!message.skipped && resend.kind === "pix" && (
                    <SendButton draft={bareCodeDraft(resend)} title="Enviar só o código" small />
                )}
                <Button
                    title={message.skipped ? "Voltar para a lista" : "Não enviei"}
                    kind="plain"
                    small
                    disabled={isSending}
                    onPress={() => takeBackMessage(message)}
                />
            </Row>
        </Column>
    );
}
