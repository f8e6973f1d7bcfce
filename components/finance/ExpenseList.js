import { useNavigation } from "@react-navigation/native";
import { partsOf } from "../../core/calendar";
import { dayAndMonth } from "../../core/dateWords";
import { sum } from "../../core/lists";
import { formatMoney } from "../../core/money";
import { useExpenses } from "../../store/money/finance";
import EmptyState from "../EmptyState";
import ItemCard from "../ItemCard";
import Column from "../layout/Column";
import List from "../layout/List";
import { usePullToSync } from "../layout/usePullToSync";
import Figure from "./Figure";
import PeriodStepper from "./PeriodStepper";

export default function ExpenseList({ date, onDateChange }) {
    const navigation = useNavigation();
    const expenses = useExpenses(date);
    return (
        <List
            data={expenses}
            {...usePullToSync()}
            ListHeaderComponent={
                <Column gap="xs">
                    <PeriodStepper date={date} onChange={onDateChange} />
                    {expenses?.length > 0 && (
                        <Figure name="Total do mês" cents={sum(expenses, (expense) => expense.amountCents)} />
                    )}
                </Column>
            }
            empty={
                <EmptyState
                    icon="receipt-outline"
                    title="Nenhuma despesa neste mês"
                    text="Anote aluguel, materiais e contas para ver o seu lucro de verdade."
                />
            }
            renderItem={({ item: expense }) => (
                <ItemCard
                    title={expense.category}
                    detail={[dayAndMonth(partsOf(expense.date)), expense.description]
                        .filter(Boolean)
                        .join(" · ")}
                    value={formatMoney(expense.amountCents)}
                    onPress={() => navigation.navigate("ExpenseForm", { expense })}
                />
            )}
        />
    );
}
