import { useState } from "react";
import { walkInForm, walkInValues } from "../../core/forms/appointment";
import { serveNow } from "../../store/agenda/booking";
import { useAreaCode } from "../../store/runtime/book";
import { useActiveServices } from "../../store/salon/services";
import ClientPicker from "../agenda/ClientPicker";
import ServicePicker from "../agenda/ServicePicker";
import { useServiceChoice } from "../agenda/useServiceChoice";
import Button from "../Button";
import MethodButtons from "../finance/MethodButtons";
import FieldFrame from "../inputs/FieldFrame";
import Form from "../inputs/Form";
import MoneyField from "../inputs/MoneyField";
import { FormProblem } from "../inputs/SubmitButton";
import { useTypedForm } from "../inputs/useTypedForm";
import Notice from "../Notice";
import SheetFrame from "./SheetFrame";

/** "Atender agora": how it was paid is the tap that saves it. */
export default function WalkInSheet({ answer }) {
    const services = useActiveServices();
    const [hasClient, setHasClient] = useState(false);
    const form = useTypedForm({ schema: walkInForm(useAreaCode()), values: walkInValues() });
    const { chooseServices, onPriceTyped } = useServiceChoice(form);
    const finish = (method) =>
        form.submitTo(async (visit) => (await serveNow({ ...visit, method })) && answer(true));
    return (
        <Form form={form}>
            <SheetFrame title="Atender agora" answer={answer}>
                <Notice text={services.length === 0 && "Cadastre antes um serviço, no menu."} />
                <ServicePicker services={services} onChange={chooseServices} />
                <MoneyField name="price" label="Valor" onTyped={onPriceTyped} />
                {hasClient ? (
                    <ClientPicker />
                ) : (
                    <Button
                        title="Escolher cliente (opcional)"
                        icon="person-outline"
                        kind="plain"
                        small
                        onPress={() => setHasClient(true)}
                    />
                )}
                <FormProblem />
                <FieldFrame label="Como foi pago?">
                    <MethodButtons onChoose={finish} />
                </FieldFrame>
                {hasClient && <Button title="Ainda não pagou" kind="plain" onPress={() => finish()} />}
            </SheetFrame>
        </Form>
    );
}
