import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import SearchBox from "../../components/inputs/SearchBox";
import ItemCard from "../../components/ItemCard";
import Column from "../../components/layout/Column";
import { page } from "../../components/layout/page";
import Row from "../../components/layout/Row";
import TabScreen from "../../components/layout/TabScreen";
import { usePullToSync } from "../../components/layout/usePullToSync";
import SwipeToDeleteList from "../../components/SwipeToDeleteList";
import { shortNameOf } from "../../core/messaging/greeting";
import { phoneWords } from "../../core/phone";
import { joinList } from "../../core/text";
import { deleteClient, useClientList, useWeekBirthdays, withClientPage } from "../../store/clients/clients";
import { chooseOwnTemplate } from "../../store/messages/templates";

const renderClient = (client, open) => (
    <ItemCard icon="person-outline" title={client.name} detail={phoneWords(client.phone)} onPress={open} />
);

export default function ClientsScreen({ navigation }) {
    const [typed, setTyped] = useState("");
    const [clients, loadMore] = useClientList(typed);
    const celebrating = useWeekBirthdays() ?? [];
    const pull = usePullToSync();

    const add = () => navigation.navigate("ClientForm", { searched: clients?.length === 0 ? typed : "" });
    const importContacts = () => navigation.navigate("ImportContacts");

    async function sendToMany() {
        const template = await chooseOwnTemplate();
        if (template) navigation.navigate("NewList", { template });
        if (template === null) navigation.navigate("Template", { isForList: true });
    }

    const empty = typed ? (
        <EmptyState icon="search" title="Ninguém com esse nome ou telefone" />
    ) : (
        <EmptyState
            icon="people-outline"
            title="Sua lista ainda está vazia"
            text="Traga quem já está nos contatos do celular, ou adicione à mão."
        >
            <Button title="Importar" icon="download-outline" onPress={importContacts} />
            <Button title="Adicionar" label="Adicionar cliente" icon="add" onPress={add} />
        </EmptyState>
    );

    return (
        <TabScreen
            add={
                (typed !== "" || clients?.length > 0) && {
                    title: "Cliente",
                    label: "Adicionar cliente",
                    onPress: add,
                }
            }
        >
            <View style={page.heading}>
                <Row spread wrap>
                    <AppText variant="title">Clientes</AppText>
                    <Button title="Importar contatos" kind="plain" small onPress={importContacts} />
                </Row>
                <SearchBox label="Buscar cliente" value={typed} onChangeText={setTyped} />
            </View>
            <SwipeToDeleteList
                data={clients ?? []}
                renderRow={renderClient}
                onOpen={({ id }) => withClientPage(id, () => navigation.navigate("Client", { id }))}
                onDelete={deleteClient}
                onEndReached={loadMore}
                ListHeaderComponent={
                    !typed &&
                    clients?.length > 0 && (
                        <Column>
                            <Button
                                title="Enviar para várias"
                                icon="people-outline"
                                small
                                onPress={sendToMany}
                            />
                            <ItemCard
                                icon="gift-outline"
                                title="Aniversariantes da semana"
                                detail={joinList(celebrating.map(shortNameOf)) || "Ninguém por enquanto"}
                                onPress={() => navigation.navigate("Birthdays")}
                            />
                        </Column>
                    )
                }
                ListEmptyComponent={clients && empty}
                {...pull}
            />
        </TabScreen>
    );
}
