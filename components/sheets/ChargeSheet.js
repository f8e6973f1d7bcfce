import { useState } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { chargeAmount } from "../../core/forms/appointment";
import { pixCodeFor } from "../../core/messaging/compose";
import { bareCodeDraft, chargeDraft, openedMessage } from "../../core/messaging/drafts";
import { greetingOf } from "../../core/messaging/greeting";
import { formatAmount } from "../../core/money";
import { useVisit } from "../../store/appointments";
import { useSetup } from "../../store/book";
import { copy } from "../../store/clipboard";
import { markPaid } from "../../store/payments";
import Button from "../Button";
import FieldFrame from "../inputs/FieldFrame";
import PillInput from "../inputs/PillInput";
import Row, { inRow } from "../layout/Row";
import SendButton from "../messages/SendButton";
import Note from "../Note";
import SheetFrame from "./SheetFrame";

const AMOUNT_LABEL = "Valor da cobrança (R$)";

/** The QR, the code and the message all come from one draft, so they can't disagree on the amount. */
function ChargeActions({ draft, answer }) {
    const code = pixCodeFor(draft, useSetup().business);
    const settle = async () =>
        (await markPaid(draft.visits, { method: "pix", amountCents: draft.amountCents })) && answer(true);
    return (
        <>
            <View style={styles.qr} accessible role="img" aria-label="QR Code do Pix">
                <QRCode value={code} size={200} quietZone={14} />
            </View>
            <Row>
                <Note variant="caption" selectable style={[inRow.fill, styles.code]}>
                    {code}
                </Note>
                <Button
                    title="Copiar"
                    icon="copy-outline"
                    small
                    onPress={() => copy(code, "Código Pix copiado.")}
                />
            </Row>
            <SendButton draft={draft} title="Enviar pelo WhatsApp" />
            {openedMessage(draft) && <SendButton draft={bareCodeDraft(draft)} title="Enviar só o código" />}
            <Button title="Marcar como pago" kind="primary" onPress={settle} />
        </>
    );
}

export default function ChargeSheet({ visitId, answer }) {
    const { visit } = useVisit(visitId);
    const [edited, setEdited] = useState(null);
    if (!visit) return null;

    const typed = edited ?? formatAmount(chargeDraft([visit]).amountCents);
    const { data: amountCents, error } = chargeAmount.safeParse(typed);
    return (
        <SheetFrame title={`Pix de ${greetingOf(visit.client)}`} answer={answer}>
            <FieldFrame label={AMOUNT_LABEL} error={error?.issues[0]}>
                <PillInput
                    label={AMOUNT_LABEL}
                    icon="cash-outline"
                    inputMode="decimal"
                    selectTextOnFocus
                    value={typed}
                    isInvalid={Boolean(error)}
                    onChangeText={setEdited}
                />
            </FieldFrame>
            {!error && <ChargeActions draft={chargeDraft([visit], amountCents)} answer={answer} />}
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    qr: { alignSelf: "center" },
    code: { minWidth: 0 },
});
