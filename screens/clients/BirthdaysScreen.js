import EmptyState from "../../components/EmptyState";
import ItemCard from "../../components/ItemCard";
import List from "../../components/layout/List";
import StackScreen from "../../components/layout/StackScreen";
import { SendOrStamp } from "../../components/messages/Stamp";
import { nearDateWords } from "../../core/dateWords";
import { birthdayDraft } from "../../core/messaging/drafts";
import { capitalize } from "../../core/text";
import { useWeekBirthdays } from "../../store/clients/clients";
import { useSalonClock } from "../../store/runtime/clock";

export default function BirthdaysScreen({ navigation }) {
    const { today, zone } = useSalonClock();
    return (
        <StackScreen title="Aniversariantes da semana">
            <List
                data={useWeekBirthdays()}
                empty={
                    <EmptyState
                        icon="gift-outline"
                        title="Ninguém faz aniversário"
                        text="Anote o dia e o mês no cadastro, e o aplicativo avisa você."
                    />
                }
                renderItem={({ item: client }) => (
                    <ItemCard
                        icon="gift-outline"
                        title={client.name}
                        detail={capitalize(nearDateWords(client.birthdayOn, today))}
                        onPress={() => navigation.navigate("Client", { id: client.id })}
                    >
                        <SendOrStamp
                            draft={birthdayDraft(client, client.birthdayOn, zone)}
                            title="Enviar parabéns"
                        />
                    </ItemCard>
                )}
            />
        </StackScreen>
    );
}
