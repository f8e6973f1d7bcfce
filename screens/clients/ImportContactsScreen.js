import { useState } from "react";
import { ActivityIndicator } from "react-native";
import Button from "../../components/Button";
import ContactChooser from "../../components/ContactChooser";
import EmptyState from "../../components/EmptyState";
import Scroll from "../../components/layout/Scroll";
import StackScreen from "../../components/layout/StackScreen";
import Notice from "../../components/Notice";
import { countOf } from "../../core/text";
import { importContacts, useAddressBook } from "../../store/clients/contacts";
import { openPhoneSettings } from "../../store/messages/alerts";
import { colors } from "../../theme";

const TITLE = "Importar contatos";

function Unavailable({ access, failure, retry }) {
    if (failure) {
        return (
            <EmptyState icon="alert-circle-outline" title="Não deu para ler os contatos">
                <Button title="Tentar de novo" onPress={retry} />
            </EmptyState>
        );
    }
    if (access === "denied") {
        return (
            <EmptyState
                icon="lock-closed-outline"
                title="Sem acesso aos contatos"
                text="Permita o acesso nos ajustes do celular. Só quem você escolher entra na sua lista."
            >
                <Button title="Abrir ajustes" kind="primary" onPress={openPhoneSettings} />
            </EmptyState>
        );
    }
    if (access === "absent") {
        return (
            <EmptyState
                icon="phone-portrait-outline"
                title="Importe pelo aplicativo do celular"
                text="O navegador não tem agenda de contatos. Quem você importar no celular aparece aqui também."
            />
        );
    }
    return <ActivityIndicator color={colors.accent} aria-label="Lendo os contatos" />;
}

export default function ImportContactsScreen({ navigation }) {
    const addressBook = useAddressBook();
    const { access, candidates, skipped, lacksBirthdays, shareMore } = addressBook;
    const [phones, setPhones] = useState(new Set());

    if (access !== "all" && access !== "limited") {
        return (
            <StackScreen title={TITLE}>
                <Scroll>
                    <Unavailable {...addressBook} />
                </Scroll>
            </StackScreen>
        );
    }

    const chosen = candidates.filter((candidate) => phones.has(candidate.phone));
    const finish = () => importContacts(chosen).then(navigation.goBack);
    return (
        <StackScreen
            title={TITLE}
            footer={
                <Button
                    title={`Importar ${countOf(chosen.length, "contato")}`}
                    kind="primary"
                    disabled={chosen.length === 0}
                    isSlow
                    onPress={finish}
                />
            }
        >
            <ContactChooser candidates={candidates} phones={phones} onChange={setPhones}>
                <Notice text={access === "limited" && "Você liberou só alguns contatos."}>
                    <Button title="Liberar outros" small onPress={shareMore} />
                </Notice>
                <Notice
                    text={
                        lacksBirthdays &&
                        "Não deu para ler os aniversários. Os nomes e os telefones vêm normalmente."
                    }
                />
                <Notice
                    tone="neutral"
                    text={skipped > 0 && `Sem telefone válido: ${countOf(skipped, "contato")}.`}
                />
            </ContactChooser>
        </StackScreen>
    );
}
