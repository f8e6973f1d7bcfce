import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { bareCodeDraft, chargeDraft, standingCharge } from "../../core/messaging/charges";
import { shortNameOf } from "../../core/messaging/greeting";
import { pixCodeFor } from "../../core/messaging/values";
import { isChargeable } from "../../core/payments";
import { useVisit } from "../../store/agenda/appointments";
import { askForPixKey, copyCharge, receivePayment } from "../../store/money/payments";
import { useSetup } from "../../store/runtime/book";
import Button from "../Button";
import Row, { inRow } from "../layout/Row";
import SendButton from "../messages/SendButton";
import Note from "../Note";
import Notice from "../Notice";
import AmountField, { useAmount } from "./AmountField";
import SheetFrame from "./SheetFrame";

/** The QR, the code and the message all come from one draft, so they can't disagree on the amount. */
function ChargeActions({ visit, amount, sent, answer }) {
    const { business } = useSetup();
    if (!business.pixKey) {
        return (
            <Notice text="Falta a sua chave Pix.">
                <Button title="Cadastrar chave" small onPress={askForPixKey} />
            </Notice>
        );
    }
    const draft = chargeDraft([visit], amount);
    const code = pixCodeFor(draft, business);
    const settle = () => receivePayment([visit], { method: "pix", ...amount }).then(() => answer(true));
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

export default function ChargeSheet({ visitId, answer }) {
    const { visit } = useVisit(visitId);
    const sent = visit && standingCharge(visit, []);
    const { amount, field } = useAmount(visit ? [visit] : [], sent?.amountCents);
    if (visit === undefined) return null;
    if (!visit || !isChargeable(visit))
        return <SheetFrame title="Não há mais nada a cobrar" answer={answer} />;
    return (
        <SheetFrame title={`Pix de ${shortNameOf(visit.client)}`} answer={answer}>
            <AmountField label="Valor da cobrança (R$)" {...field} />
            {amount && <ChargeActions visit={visit} amount={amount} sent={sent} answer={answer} />}
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    qr: { alignSelf: "center" },
    code: { minWidth: 0 },
});
