import { useFocusEffect } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Segments from "../../components/inputs/Segments";
import Column from "../../components/layout/Column";
import List from "../../components/layout/List";
import OfflineBanner from "../../components/layout/OfflineBanner";
import StackScreen from "../../components/layout/StackScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import MessageOffer from "../../components/messages/MessageOffer";
import RequestCard from "../../components/RequestCard";
import { replyDraft } from "../../core/messaging/drafts";
import { REQUEST_LABELS } from "../../core/requests";
import { syncNow } from "../../store/account/sync";
import {
    rejectAllRequests,
    useRequest,
    useRequestHistory,
    useRequestsToDecide,
} from "../../store/agenda/requests";

const TABS = { pending: "Pendentes", history: "Histórico" };
const DELAYS = {
    offline: "Sem conexão. Novos pedidos aparecem quando a internet voltar.",
    server: "O servidor falhou. Novos pedidos aparecem quando ele voltar.",
};

const fetchNewRequests = () => void syncNow();

export default function RequestsScreen({ navigation }) {
    const [tab, setTab] = useState("pending");
    const [decidedId, setDecidedId] = useState(null);
    const pending = useRequestsToDecide();
    const [history, moreHistory] = useRequestHistory();
    const decided = useRequest(decidedId);
    const reply = tab === "pending" && decided && replyDraft(decided);
    useFocusEffect(fetchNewRequests);

    return (
        <StackScreen title="Pedidos">
            <OfflineBanner words={DELAYS} />
            <List
                key={decidedId}
                data={tab === "pending" ? pending : history}
                onEndReached={() => tab === "history" && moreHistory()}
                renderItem={({ item }) => (
                    <RequestCard request={item} onDecided={() => setDecidedId(item.id)} />
                )}
                ListHeaderComponent={
                    <Column>
                        <Segments options={TABS} value={tab} onChange={setTab} />
                        {reply && (
                            <MessageOffer
                                title={`Pedido ${REQUEST_LABELS[decided.status].toLowerCase()}`}
                                draft={reply}
                                onDismiss={() => setDecidedId(null)}
                            />
                        )}
                        {tab === "pending" && pending?.length > 1 && (
                            <Button
                                title="Recusar todos, sem responder"
                                kind="plain"
                                icon="close-circle-outline"
                                small
                                onPress={() => rejectAllRequests(pending)}
                            />
                        )}
                    </Column>
                }
                empty={
                    <EmptyState
                        icon="notifications-outline"
                        title={tab === "pending" ? "Nenhum pedido pendente" : "Nenhum pedido ainda"}
                        text="Os pedidos chegam pelo seu link de agendamento."
                    >
                        <Button
                            title="Ver meu link"
                            icon="link-outline"
                            onPress={() => navigation.navigate("BookingLink")}
                        />
                    </EmptyState>
                }
                {...usePullToSync()}
            />
        </StackScreen>
    );
}
