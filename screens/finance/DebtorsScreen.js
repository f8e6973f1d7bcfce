import EmptyState from "../../components/EmptyState";
import ItemCard from "../../components/ItemCard";
import List from "../../components/layout/List";
import StackScreen from "../../components/layout/StackScreen";
import { nearDateWords } from "../../core/dateWords";
import { formatMoney } from "../../core/money";
import { countOf } from "../../core/text";
import { dateIn } from "../../core/time";
import { withClientPage } from "../../store/clients/clients";
import { useDebtors } from "../../store/money/finance";
import { useSalonClock } from "../../store/runtime/clock";

export default function DebtorsScreen({ navigation }) {
    const { today, zone } = useSalonClock();
    const [debtors, loadMore] = useDebtors();
    return (
        <StackScreen title="A receber">
            <List
                data={debtors}
                onEndReached={loadMore}
                empty={<EmptyState icon="cash-outline" title="Ninguém está devendo" />}
                renderItem={({ item: { id, name, owedCents, visitCount, since } }) => (
                    <ItemCard
                        title={name}
                        detail={`${countOf(visitCount, "atendimento")} · desde ${nearDateWords(dateIn(zone, since), today)}`}
                        value={formatMoney(owedCents)}
                        onPress={() => withClientPage(id, () => navigation.navigate("Client", { id }))}
                    />
                )}
            />
        </StackScreen>
    );
}
