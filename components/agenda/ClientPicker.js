import { useFormContext, useWatch } from "react-hook-form";
import { newClientValues } from "../../core/forms/client";
import { formatPhone } from "../../core/phone";
import { oneLine } from "../../core/text";
import { useSuggestedClients } from "../../store/agenda/booking";
import { useAreaCode } from "../../store/runtime/book";
import Button from "../Button";
import Chip from "../inputs/Chip";
import FieldFrame from "../inputs/FieldFrame";
import PhoneField from "../inputs/PhoneField";
import TextField from "../inputs/TextField";
import ItemCard from "../ItemCard";
import Column from "../layout/Column";
import Row from "../layout/Row";
import Note from "../Note";

const MATCHES_SHOWN = 5;

function Matches({ typed, onPick, onAdd }) {
    const matches = useSuggestedClients(typed, MATCHES_SHOWN + 1);
    const isNamesake = (client) => matches.some((other) => other !== client && other.name === client.name);
    return (
        <Row wrap>
            {matches.slice(0, MATCHES_SHOWN).map((client) => (
                <Chip
                    key={client.id}
                    icon="person-outline"
                    title={
                        client.phone && isNamesake(client)
                            ? `${client.name} ${formatPhone(client.phone)}`
                            : client.name
                    }
                    onPress={() => onPick(client)}
                />
            ))}
            {oneLine(typed) !== "" && matches.length > MATCHES_SHOWN && (
                <Note>Há mais. Digite o resto do nome, ou o telefone.</Note>
            )}
            {oneLine(typed) !== "" && (
                <Chip icon="add" title={`Adicionar “${oneLine(typed)}”`} onPress={onAdd} />
            )}
        </Row>
    );
}

/** The appointment form's client: search the book, or quick-add the name typed, with a phone if she has it. */
export default function ClientPicker() {
    const { setValue } = useFormContext();
    const [clientId, isNewClient, clientName] = useWatch({ name: ["clientId", "isNewClient", "clientName"] });
    const areaCode = useAreaCode();

    function set(changes) {
        const values = { clientId: "", isNewClient: false, clientName: "", clientPhone: "", ...changes };
        for (const [name, value] of Object.entries(values)) setValue(name, value, { shouldDirty: true });
    }

    function addTyped() {
        const { name, phone } = newClientValues(clientName);
        set({ isNewClient: true, clientName: name, clientPhone: phone });
    }

    const swap = <Button title="Trocar" label="Trocar cliente" kind="plain" small onPress={() => set({})} />;
    if (clientId) {
        return (
            <FieldFrame label="Cliente">
                <ItemCard icon="person-outline" title={clientName} action={swap} />
            </FieldFrame>
        );
    }
    return (
        <Column gap="sm">
            <TextField
                name="clientName"
                label="Cliente"
                icon={isNewClient ? "person-add-outline" : "search"}
                placeholder="Buscar ou adicionar"
                autoCapitalize="words"
                autoCorrect={false}
                trailing={isNewClient && swap}
            />
            {isNewClient ? (
                <PhoneField
                    name="clientPhone"
                    areaCode={areaCode}
                    placeholder="Opcional"
                    autoFocus={clientName !== ""}
                />
            ) : (
                <Matches
                    typed={clientName}
                    onPick={({ id, name }) => set({ clientId: id, clientName: name })}
                    onAdd={addTyped}
                />
            )}
        </Column>
    );
}
