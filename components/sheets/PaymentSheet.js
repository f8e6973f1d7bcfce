import { StyleSheet } from "react-native";
import { PAYMENT_METHODS, totalBalance } from "../../core/payments";
import { useVisits } from "../../store/agenda/appointments";
import Button from "../Button";
import Row from "../layout/Row";
import AmountField, { useAmount } from "./AmountField";
import SheetFrame from "./SheetFrame";

/** `onPaid` takes `{ method, amountCents, isDeposit }`. With `onOwing` she may also say that nothing was paid. */
export default function PaymentSheet({ ids, amountCents, onPaid, onOwing, answer }) {
    const visits = useVisits(ids);
    const { amount, field } = useAmount(visits ?? [], amountCents);
    if (!visits) return null;
    const finish = (saving) => saving.then(() => answer(true));
    if (totalBalance(visits) === 0) return <SheetFrame title="Não há mais nada a receber" answer={answer} />;
    return (
        <SheetFrame title="Como foi pago?" answer={answer}>
            <AmountField label="Valor recebido (R$)" {...field} />
            <Row wrap>
                {Object.entries(PAYMENT_METHODS).map(([method, title]) => (
                    <Button
                        key={method}
                        title={title}
                        disabled={!amount}
                        style={styles.method}
                        onPress={() => finish(onPaid({ method, ...amount }))}
                    />
                ))}
            </Row>
            {onOwing && <Button title="Ainda não pagou" kind="plain" onPress={() => finish(onOwing())} />}
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    method: { flexGrow: 1, flexBasis: "40%" },
});
