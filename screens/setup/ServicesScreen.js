import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import ItemCard from "../../components/ItemCard";
import List from "../../components/layout/List";
import StackScreen from "../../components/layout/StackScreen";
import { durationWords } from "../../core/duration";
import { formatMoney } from "../../core/money";
import { useActiveServices } from "../../store/salon/services";

export default function ServicesScreen({ navigation }) {
    const edit = (service) => navigation.navigate("ServiceForm", { service });
    return (
        <StackScreen
            title="Serviços"
            footer={<Button title="Novo serviço" kind="primary" icon="add" onPress={() => edit()} />}
        >
            <List
                data={useActiveServices()}
                empty={
                    <EmptyState
                        icon="cut-outline"
                        title="Nenhum serviço ainda"
                        text="Com a duração e o preço de cada um, o agendamento se calcula sozinho."
                    />
                }
                renderItem={({ item: service }) => (
                    <ItemCard
                        title={service.name}
                        detail={
                            durationWords(service.durationMin) + (service.bookable ? "" : " · fora do link")
                        }
                        value={formatMoney(service.priceCents)}
                        onPress={() => edit(service)}
                    />
                )}
            />
        </StackScreen>
    );
}
