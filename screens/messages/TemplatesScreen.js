import ItemCard from "../../components/ItemCard";
import Scroll from "../../components/layout/Scroll";
import StackScreen from "../../components/layout/StackScreen";
import Note from "../../components/Note";
import { TEMPLATE_ENTRIES } from "../../core/messaging/kinds";
import { inPortuguese } from "../../core/messaging/placeholders";
import { oneLine } from "../../core/text";
import { useSetup } from "../../store/book";

const ICONS = {
    reminder: "alarm-outline",
    thanks: "heart-outline",
    birthday: "gift-outline",
    pix: "cash-outline",
    booking_accept: "checkmark-done",
};

export default function TemplatesScreen({ navigation }) {
    const { templates } = useSetup();
    return (
        <StackScreen title="Modelos de mensagem">
            <Scroll>
                <Note>Escreva do seu jeito. O que está entre chaves é preenchido na hora de enviar.</Note>
                {TEMPLATE_ENTRIES.map((entry) => (
                    <ItemCard
                        key={entry.title}
                        icon={ICONS[entry.kinds[0]]}
                        title={entry.title}
                        detail={oneLine(inPortuguese(templates[entry.kinds[0]]))}
                        onPress={() => navigation.navigate("Template", entry)}
                    />
                ))}
            </Scroll>
        </StackScreen>
    );
}
