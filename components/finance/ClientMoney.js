import { chargeDraft } from "../../core/messaging/charges";
import { formatMoney } from "../../core/money";
import { askToAddCredit, askToReturnCredit, markPaid } from "../../store/money/payments";
import { useSalonClock } from "../../store/runtime/clock";
import Button from "../Button";
import Card from "../Card";
import Row, { inRow } from "../layout/Row";
import SendButton from "../messages/SendButton";
import Notice from "../Notice";
import Figure from "./Figure";

/** What a client has spent, owes for her `debts` and has as credit, each with what can be done about it. */
export default function ClientMoney({ client, debts }) {
    const { now } = useSalonClock();
    const { spentCents, owedCents, creditCents } = client;
    return (
        <Card>
            <Figure name="Total gasto" cents={spentCents} />
            {debts.length > 0 && (
                <>
                    <Figure name="Deve" cents={owedCents} />
                    <Row wrap>
                        <SendButton draft={chargeDraft(debts, now)} title="Cobrar" small style={inRow.grow} />
                        <Button
                            title="Recebi"
                            icon="cash-outline"
                            small
                            style={inRow.grow}
                            onPress={() => markPaid(debts)}
                        />
                    </Row>
                </>
            )}
            {creditCents !== 0 && <Figure name="Crédito" cents={creditCents} />}
            <Notice
                text={
                    creditCents < 0 &&
                    `As devoluções passam em ${formatMoney(-creditCents)} o que havia para devolver. Se a mesma foi marcada em dois aparelhos, remova uma em Pagamentos.`
                }
            />
            <Row wrap>
                <Button
                    title="Adicionar crédito"
                    kind="plain"
                    small
                    style={inRow.grow}
                    onPress={() => askToAddCredit(client)}
                />
                {creditCents > 0 && (
                    <Button
                        title="Devolver"
                        label="Devolver crédito"
                        kind="plain"
                        small
                        style={inRow.grow}
                        onPress={() => askToReturnCredit(client)}
                    />
                )}
            </Row>
        </Card>
    );
}
