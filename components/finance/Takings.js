import { useState } from "react";
import { totalCents } from "../../core/holdings";
import { PAYMENT_METHODS } from "../../core/payments";
import { useTakings } from "../../store/money/finance";
import Card from "../Card";
import EmptyState from "../EmptyState";
import Segments from "../inputs/Segments";
import Column from "../layout/Column";
import List from "../layout/List";
import { usePullToSync } from "../layout/usePullToSync";
import Note from "../Note";
import Figure from "./Figure";
import PaymentRow from "./PaymentRow";
import PeriodStepper from "./PeriodStepper";

const PERIODS = { day: "Dia", month: "Mês" };
const ROWS_IN_VIEW = 5;

const renderPayment = ({ item: payment }) => (
    <PaymentRow payment={payment} title={payment.clientName} isDoubtful={payment.isDoubtful} />
);

/** Entradas: what she checks against her bank and her drawer. */
export default function Takings({ date, onDateChange }) {
    const [period, setPeriod] = useState("month");
    const { byMethod = [], payments, loadMore } = useTakings(date, period);
    return (
        <List
            data={payments}
            renderItem={renderPayment}
            initialNumToRender={ROWS_IN_VIEW}
            onEndReached={loadMore}
            {...usePullToSync()}
            ListHeaderComponent={
                <Column gap="xs">
                    <Segments options={PERIODS} value={period} onChange={setPeriod} />
                    <PeriodStepper date={date} period={period} onChange={onDateChange} />
                    {byMethod.length > 0 && (
                        <Card>
                            <Figure name="Entrou" cents={totalCents(byMethod)} leads />
                            {byMethod.map(({ method, cents }) => (
                                <Figure key={method} name={PAYMENT_METHODS[method]} cents={cents} />
                            ))}
                            <Note>Com sinais e créditos, menos as devoluções.</Note>
                        </Card>
                    )}
                </Column>
            }
            empty={
                <EmptyState
                    icon="cash-outline"
                    title="Nenhuma entrada neste período"
                    text="Cada pagamento que você marca aparece aqui, no dia em que entrou."
                />
            }
        />
    );
}
