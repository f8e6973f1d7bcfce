import Button from "../../components/Button";
import ItemCard from "../../components/ItemCard";
import List from "../../components/layout/List";
import SectionTitle from "../../components/layout/SectionTitle";
import StackScreen from "../../components/layout/StackScreen";
import { kindOf, labelOf, MOMENTS } from "../../core/messaging/kinds";
import { isOwn } from "../../core/messaging/templates";
import { oneLine } from "../../core/text";
import { usePreview } from "../../store/messages/templates";
import { useSetup } from "../../store/runtime/book";

export default function TemplatesScreen({ navigation }) {
    const { templates } = useSetup();
    const preview = usePreview();
    const edit = (template) => navigation.navigate("Template", { template });
    const rows = Object.entries(MOMENTS).flatMap(([moment, title]) => [
        { id: moment, title },
        ...templates
            .filter((template) => kindOf(template).moment === moment)
            .map((template) => ({ id: template.id, template })),
    ]);

    const renderRow = ({ item: { title, template } }) =>
        template ? (
            <ItemCard
                icon={kindOf(template).icon}
                title={labelOf(template)}
                detail={oneLine(preview(template, { isFolded: true }))}
                onPress={() => edit(template)}
            >
                {isOwn(template) && (
                    <Button
                        title="Enviar para várias"
                        label={`Enviar para várias: ${labelOf(template)}`}
                        icon="people-outline"
                        small
                        onPress={() => navigation.navigate("NewList", { template })}
                    />
                )}
            </ItemCard>
        ) : (
            <SectionTitle>{title}</SectionTitle>
        );

    return (
        <StackScreen
            title="Modelos de mensagem"
            footer={<Button title="Novo modelo" kind="primary" icon="add" onPress={() => edit()} />}
        >
            <List data={preview && rows} renderItem={renderRow} />
        </StackScreen>
    );
}
