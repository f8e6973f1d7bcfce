import { useKeptUnsaved } from "../../components/inputs/useKeptUnsaved";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import TemplateBodyEditor from "../../components/messages/TemplateBodyEditor";
import { templateForm } from "../../core/forms/template";
import { MESSAGE_KINDS } from "../../core/messaging/kinds";
import { inPortuguese } from "../../core/messaging/placeholders";
import { useSetup } from "../../store/book";
import { saveTemplates } from "../../store/setup";

export default function TemplateScreen({ navigation, route }) {
    const { title, kinds } = route.params;
    const { templates } = useSetup();
    const form = useTypedForm({
        schema: templateForm(kinds),
        values: Object.fromEntries(kinds.map((kind) => [kind, inPortuguese(templates[kind])])),
        isEdit: true,
        mode: "onChange",
        onSubmit: (bodies) => saveTemplates(bodies).then(navigation.goBack),
    });
    useKeptUnsaved(`template-${kinds.join("-")}`, form);
    return (
        <FormScreen title={title} form={form}>
            {kinds.map((kind) => (
                <TemplateBodyEditor
                    key={kind}
                    kind={kind}
                    label={
                        kinds.length > 1
                            ? `Mensagem de ${MESSAGE_KINDS[kind].label.toLowerCase()}`
                            : "Mensagem"
                    }
                />
            ))}
        </FormScreen>
    );
}
