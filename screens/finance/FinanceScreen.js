import { useEffect, useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import ExpenseList from "../../components/finance/ExpenseList";
import ProfitReport from "../../components/finance/ProfitReport";
import Takings from "../../components/finance/Takings";
import FloatingButton from "../../components/FloatingButton";
import Segments from "../../components/inputs/Segments";
import { page } from "../../components/layout/page";
import TabScreen from "../../components/layout/TabScreen";
import { firstOf } from "../../core/calendar";
import { useSalonClock } from "../../store/runtime/clock";

const TABS = { result: "Resultado", takings: "Entradas", expenses: "Despesas" };
const CONTENTS = { result: ProfitReport, takings: Takings, expenses: ExpenseList };

export default function FinanceScreen({ navigation, route }) {
    const { today } = useSalonClock();
    const { date = today } = route.params ?? {};
    const [tab, setTab] = useState("result");
    const Content = CONTENTS[tab];
    const thisMonth = firstOf(today, "month");

    // A month chosen before this one began is no longer a choice that she remembers making.
    useEffect(() => navigation.setParams({ date: undefined }), [navigation, thisMonth]);

    function addExpense() {
        const month = firstOf(date, "month");
        navigation.navigate("ExpenseForm", {
            expense: { date: month === thisMonth ? today : month },
        });
    }

    return (
        <TabScreen>
            <View style={page.heading}>
                <AppText variant="title">Finanças</AppText>
                <Segments options={TABS} value={tab} onChange={setTab} />
            </View>
            <Content date={date} onDateChange={(chosen) => navigation.setParams({ date: chosen })} />
            {tab === "expenses" && (
                <FloatingButton title="Despesa" label="Adicionar despesa" onPress={addExpense} />
            )}
        </TabScreen>
    );
}
