import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { bareCodeDraft, chargeDraft, standingCharge } from "../../core/messaging/charges";
import { shortNameOf } from "../../core/messaging/greeting";
import { pixCodeFor } from "../../core/messaging/values";
import { formatMoney } from "../../core/money";
import { balanceOf, isChargeable } from "../../core/payments";
import { isOn } from "../../core/visits";
import { useVisit } from "../../store/agenda/appointments";
import { giveDiscount, markPaid, receivePayment } from "../../store/money/payments";
import { askForPixKey, copyCharge } from "../../store/money/pix";
import { useSetup } from "../../store/runtime/book";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import Row, { inRow } from "../layout/Row";
import { SheetUndo } from "../layout/UndoBar";
import SendButton from "../messages/SendButton";
import Note from "../Note";
import Notice from "../Notice";
import AmountField, { useAmount } from "./AmountField";
import SheetFrame from "./SheetFrame";

/** The QR, the code and the message all come from one draft, so they can't disagree on the amount. */
function ChargeActions({ draft, sent, answer }) {
    const { business } = useSetup();
    if (!business.pixKey) {
        return (
            <Notice text="Falta a sua chave Pix.">
                <Button title="Cadastrar chave" small onPress={askForPixKey} />
            </Notice>
        );
    }
    const { visits, amountCents } = draft;
    const code = pixCodeFor(draft, business);

    async function settle() {
        // More than is owed needs her word on what the rest is.
        if (amountCents <= balanceOf(visits[0])) await receivePayment(visits, { method: "pix", amountCents });
        else if (!(await markPaid(visits, amountCents))) return;
        answer(true);
    }
    return (
        <>
            <View style={styles.qr} accessible role="img" aria-label="QR Code do Pix">
                <QRCode value={code} size={200} quietZone={14} />
            </View>
            <Row>
                <Note variant="caption" selectable style={[inRow.fill, styles.code]}>
                    {code}
                </Note>
                <Button title="Copiar" icon="copy-outline" small onPress={() => copyCharge(draft, code)} />
            </Row>
            <SendButton draft={draft} title="Enviar pelo WhatsApp" />
            {sent?.amountCents === draft.amountCents && (
                <SendButton draft={bareCodeDraft(draft)} title="Enviar só o código" />
            )}
            <Button title="Marcar como pago" kind="primary" onPress={settle} />
        </>
    );
}

function differenceWords(visit, left) {
    if (left < 0) return `São ${formatMoney(-left)} a mais do que falta. O preço não muda.`;
    return left > 0 && isOn(visit) && `Ainda faltam ${formatMoney(left)}.`;
}

/** The amount here is only what the code asks for. Nothing but Desconto and "Marcar como pago" changes the book. */
export default function ChargeSheet({ visitId, answer }) {
    const { visit } = useVisit(visitId);
    const { now } = useSalonClock();
    const sent = visit && standingCharge(visit, [], now);
    const owed = visit ? balanceOf(visit) : 0;
    const { amountCents, field } = useAmount(sent?.amountCents ?? owed);
    const left = owed - (amountCents ?? owed);
    if (visit === undefined) return null;
    if (!visit || !isChargeable(visit))
        return <SheetFrame title="Não há mais nada a cobrar" answer={answer} />;
    return (
        <SheetFrame title={`Pix de ${shortNameOf(visit.client)}`} answer={answer}>
            <AmountField label="Valor da cobrança (R$)" hint={differenceWords(visit, left)} {...field}>
                {left > 0 && isOn(visit) && (
                    <Button
                        title={`Desconto de ${formatMoney(left)}`}
                        small
                        onPress={() => giveDiscount([visit], amountCents)}
                    />
                )}
            </AmountField>
            <SheetUndo />
            {amountCents && (
                <ChargeActions draft={chargeDraft([visit], now, amountCents)} sent={sent} answer={answer} />
            )}
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    qr: { alignSelf: "center" },
    code: { minWidth: 0 },
});
