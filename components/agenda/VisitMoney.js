import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { labelOf } from "../../core/messaging/kinds";
import { openedStamp } from "../../core/messaging/stamps";
import { formatMoney } from "../../core/money";
import { creditToUse, markedTwice } from "../../core/payments";
import AppText from "../AppText";
import Card from "../Card";
import PaymentRow from "../finance/PaymentRow";
import Icon from "../Icon";
import Column from "../layout/Column";
import { inRow } from "../layout/Row";
import SectionTitle from "../layout/SectionTitle";
import { StampActions, StampText } from "../messages/Stamp";
import Note from "../Note";
import Tappable from "../Tappable";

function FoldedCharge({ charge }) {
    const [isOpen, setOpen] = useState(false);
    const stamp = openedStamp(charge);
    return (
        <Card role="group" aria-label={labelOf(charge)}>
            <Tappable aria-expanded={isOpen} style={styles.fold} onPress={() => setOpen(!isOpen)}>
                <View style={inRow.fill}>
                    <AppText variant="strong">
                        {labelOf(charge)} · {formatMoney(charge.amountCents)}
                    </AppText>
                    <StampText message={stamp} />
                </View>
                <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
            </Tappable>
            {isOpen && <StampActions stamp={stamp} draft={charge} />}
        </Card>
    );
}

function creditWords(visit) {
    const { fromCreditCents, client } = visit;
    return [
        fromCreditCents > 0 && `O crédito pagou ${formatMoney(fromCreditCents)}.`,
        client.creditCents > 0 && `${client.name} tem ${formatMoney(client.creditCents)} de crédito.`,
        creditToUse(visit) > 0 && "Ele entra quando você concluir.",
    ]
        .filter(Boolean)
        .join(" ");
}

/** A visit's `payments`, its client's credit, and the `charge` that waits to be paid. */
export default function VisitMoney({ visit, payments, charge }) {
    const credit = creditWords(visit);
    if (payments.length === 0 && !credit && !charge) return null;
    const repeat = markedTwice(visit);
    return (
        <Column gap="sm">
            <SectionTitle>Pagamentos</SectionTitle>
            {credit !== "" && <Note>{credit}</Note>}
            {payments.map((payment) => (
                <PaymentRow
                    key={payment.id}
                    payment={payment}
                    isDoubtful={payment.ids.includes(repeat?.id)}
                />
            ))}
            {charge && <FoldedCharge charge={charge} />}
        </Column>
    );
}

const styles = StyleSheet.create({
    fold: { flexDirection: "row", alignItems: "center" },
});
