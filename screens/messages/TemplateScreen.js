import { useWatch } from "react-hook-form";
import Button from "../../components/Button";
import TextField from "../../components/inputs/TextField";
import { useKeptUnsaved } from "../../components/inputs/useKeptUnsaved";
import { useTypedForm } from "../../components/inputs/useTypedForm";
import FormScreen from "../../components/layout/FormScreen";
import Row, { inRow } from "../../components/layout/Row";
import TemplateBodyEditor from "../../components/messages/TemplateBodyEditor";
import TemplatePreview from "../../components/messages/TemplatePreview";
import { templateForm, templateValues } from "../../core/forms/template";
import { LIMITS } from "../../core/limits";
import { kindOf, labelOf } from "../../core/messaging/kinds";
import { inPortuguese } from "../../core/messaging/placeholders";
import { isOwn } from "../../core/messaging/templates";
import { sendToMyself } from "../../store/messages/send";
import { deleteTemplate, resetTemplate, saveTemplate, usePreview } from "../../store/messages/templates";
import { useSetup } from "../../store/runtime/book";

const PREVIEWED_LENGTH = 2 * LIMITS.template;

/** Edits `template`, or without one adds one of her own. One that `isForList` goes on to its recipients. */
export default function TemplateScreen({ navigation, route }) {
    const { template = { kind: "own", body: "" }, isForList } = route.params;
    const { id, kind } = template;
    const form = useTypedForm({
        schema: templateForm(template, useSetup().templates),
        values: templateValues(template),
        isEdit: Boolean(id),
        mode: "onChange",
        async onSubmit(fields, all) {
            await saveTemplate({ ...fields, id });
            if (isForList) navigation.replace("NewList", { template: { ...template, ...all } });
            else navigation.goBack();
        },
    });
    useKeptUnsaved(id ?? "new-template", form);
    const body = useWatch({ control: form.control, name: "body" });
    const text = usePreview()?.({ kind, body: body.slice(0, PREVIEWED_LENGTH) });

    const test = async () => (await form.trigger("body", { shouldFocus: true })) && sendToMyself(text);
    const restore = async () =>
        (await resetTemplate(template)) &&
        form.resetField("body", { defaultValue: inPortuguese(kindOf(template).body) });

    return (
        <FormScreen
            title={id ? labelOf(template) : "Novo modelo"}
            form={form}
            pinned={<TemplatePreview text={text} />}
            removal={
                id && isOwn(template) && { title: "Excluir modelo", action: () => deleteTemplate(template) }
            }
        >
            {isOwn(template) && (
                <TextField name="name" label="Nome" icon="pricetag-outline" autoFocus={!id} />
            )}
            <TemplateBodyEditor kind={kind} />
            <Row wrap>
                <Button
                    title="Testar comigo"
                    kind="chat"
                    icon="logo-whatsapp"
                    small
                    style={inRow.grow}
                    onPress={test}
                />
                {!isOwn(template) && (
                    <Button title="Restaurar padrão" small style={inRow.grow} onPress={restore} />
                )}
            </Row>
        </FormScreen>
    );
}
