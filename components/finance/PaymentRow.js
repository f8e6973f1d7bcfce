import { View } from "react-native";
import { momentWords } from "../../core/dateWords";
import { formatMoney } from "../../core/money";
import { PAYMENT_METHODS } from "../../core/payments";
import { capitalize } from "../../core/text";
import { markChecked, removePayment } from "../../store/money/payments";
import { useSalonClock } from "../../store/runtime/clock";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import IconButton from "../IconButton";
import Row, { inRow } from "../layout/Row";
import Note from "../Note";
import Notice from "../Notice";

/** A payment or a refund as she entered it. `title` says whose it is, and one that `isDoubtful` may be a repeat. */
export default function PaymentRow({ payment, title, isDoubtful }) {
    const { zone, today } = useSalonClock();
    const { cents, method, paidAt, ids } = payment;
    const what = `${cents < 0 ? "Devolução de " : ""}${formatMoney(Math.abs(cents))} · ${PAYMENT_METHODS[method]}`;
    const details = [
        title,
        momentWords(zone, paidAt, today),
        ids.length > 1 && cents > 0 && `para ${ids.length} horários`,
    ];
    return (
        <Card>
            <Row>
                <View style={inRow.fill}>
                    <AppText variant="strong">{what}</AppText>
                    <Note>{capitalize(details.filter(Boolean).join(" · "))}</Note>
                </View>
                <IconButton
                    icon="trash-outline"
                    label={`Remover ${what}`}
                    onPress={() => removePayment(payment)}
                />
            </Row>
            <Notice text={isDoubtful && "Marcado duas vezes?"}>
                <Row wrap>
                    <Button title="Sim, remover um" small onPress={() => removePayment(payment)} />
                    <Button title="Não, está certo" kind="plain" small onPress={() => markChecked(payment)} />
                </Row>
            </Notice>
        </Card>
    );
}
