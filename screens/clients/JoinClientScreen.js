import { useState } from "react";
import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import SearchBox from "../../components/inputs/SearchBox";
import ItemCard from "../../components/ItemCard";
import List from "../../components/layout/List";
import { page } from "../../components/layout/page";
import StackScreen from "../../components/layout/StackScreen";
import Note from "../../components/Note";
import { phoneWords } from "../../core/phone";
import { joinClients, useClientList, useSuggestedTwins } from "../../store/clients/clients";

/** Finds the other record of `client`: among the likely ones, or by a search. */
export default function JoinClientScreen({ navigation, route }) {
    const { client } = route.params;
    const [typed, setTyped] = useState("");
    const suggested = useSuggestedTwins(client);
    const { clients: found, loadMore } = useClientList(typed);

    async function join(other) {
        const id = await joinClients(client.id, other.id);
        if (id) navigation.popTo("Client", { id });
    }

    const renderClient = ({ item }) => (
        <ItemCard
            icon="person-outline"
            title={item.name}
            detail={phoneWords(item.phone)}
            onPress={() => join(item)}
        />
    );

    const list = typed
        ? {
              data: found?.filter(({ id }) => id !== client.id),
              onEndReached: loadMore,
              empty: <EmptyState icon="search" title="Ninguém mais com esse nome ou telefone" />,
          }
        : {
              data: suggested,
              ListHeaderComponent: suggested?.length > 0 && <Note>Mesmo telefone ou nome parecido</Note>,
              empty: (
                  <EmptyState
                      icon="people-outline"
                      title="Nenhum cadastro parecido"
                      text="Busque o outro pelo nome ou pelo telefone."
                  />
              ),
          };

    return (
        <StackScreen title="Juntar cadastros">
            <View style={page.heading}>
                <Note variant="body">Qual é o outro cadastro de {client.name}?</Note>
                <SearchBox label="Buscar o outro cadastro" value={typed} onChangeText={setTyped} />
            </View>
            <List renderItem={renderClient} {...list} />
        </StackScreen>
    );
}
