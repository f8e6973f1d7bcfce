import { useMemo, useState } from "react";
import { formatPhone } from "../core/phone";
import { searchWords } from "../core/text";
import Button from "./Button";
import EmptyState from "./EmptyState";
import SearchBox from "./inputs/SearchBox";
import ItemCard from "./ItemCard";
import Column from "./layout/Column";
import List from "./layout/List";

/** A searchable multi-select of import candidates. `phones` is the Set of those chosen. */
export default function ContactChooser({ candidates, phones, onChange, children }) {
    const [typed, setTyped] = useState("");
    const shown = useMemo(() => {
        const words = searchWords(typed);
        return candidates.filter(({ searchKey }) => words.every((word) => searchKey.includes(word)));
    }, [candidates, typed]);

    const choosable = shown.filter((candidate) => !candidate.knownPhone).map((candidate) => candidate.phone);
    const areAllChosen = choosable.every((phone) => phones.has(phone));

    function mark(list, isChosen) {
        const next = new Set(phones);
        for (const phone of list) next[isChosen ? "add" : "delete"](phone);
        onChange(next);
    }

    const renderItem = ({ item: { name, phone, knownPhone } }) => (
        <ItemCard
            role="checkbox"
            aria-checked={phones.has(phone)}
            disabled={Boolean(knownPhone)}
            icon={phones.has(phone) ? "checkbox" : "square-outline"}
            title={name}
            detail={knownPhone ? "Já é cliente" : formatPhone(phone)}
            onPress={() => mark([phone], !phones.has(phone))}
        />
    );

    return (
        <List
            data={shown}
            keyExtractor={(candidate) => candidate.phone}
            renderItem={renderItem}
            empty={<EmptyState icon="people-outline" title="Nenhum contato encontrado" />}
            ListHeaderComponent={
                <Column gap="sm">
                    {children}
                    <SearchBox label="Buscar contato" value={typed} onChangeText={setTyped} />
                    {choosable.length > 0 && (
                        <Button
                            title={areAllChosen ? "Desmarcar todos" : "Marcar todos"}
                            kind="plain"
                            small
                            onPress={() => mark(choosable, !areAllChosen)}
                        />
                    )}
                </Column>
            }
        />
    );
}
