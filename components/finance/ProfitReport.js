import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { formatMoney } from "../../core/money";
import { useReport } from "../../store/money/finance";
import Card from "../Card";
import Segments from "../inputs/Segments";
import ItemCard from "../ItemCard";
import Column from "../layout/Column";
import Scroll from "../layout/Scroll";
import Note from "../Note";
import Figure, { FigurePart } from "./Figure";
import PeriodStepper from "./PeriodStepper";
import { PartsChart, PartsList } from "./ReportParts";

const PERIODS = { month: "Mês", year: "Ano" };

function Report({ total, owedCents, ...breakdown }) {
    const navigation = useNavigation();
    const isEmpty = total.revenue === 0 && total.expenses === 0;
    return (
        <>
            <Card>
                <Figure name="Lucro" cents={total.profit} leads />
                <Figure name="Receita" cents={total.revenue} />
                {total.kept > 0 && (
                    <>
                        <FigurePart name="Atendimentos" cents={total.revenue - total.kept} />
                        <FigurePart name="Faltas e cancelamentos" cents={total.kept} />
                    </>
                )}
                <Figure name="Despesas" cents={total.expenses} />
                <Note>
                    {isEmpty && "Nenhuma receita nem despesa neste período. "}Sinais e créditos viram receita
                    quando você conclui o atendimento.
                </Note>
            </Card>
            {owedCents > 0 && (
                <ItemCard
                    title="A receber"
                    detail="Ver quem deve"
                    value={formatMoney(owedCents)}
                    onPress={() => navigation.navigate("Debtors")}
                />
            )}
            <PartsChart {...breakdown} />
            {!isEmpty && <PartsList {...breakdown} />}
        </>
    );
}

export default function ProfitReport({ date, onDateChange }) {
    const [period, setPeriod] = useState("month");
    const report = useReport(date, period);
    return (
        <Scroll>
            <Column gap="xs">
                <Segments options={PERIODS} value={period} onChange={setPeriod} />
                <PeriodStepper date={date} period={period} onChange={onDateChange} />
            </Column>
            {report && <Report {...report} />}
        </Scroll>
    );
}
