import { greetingForm } from "../../core/forms/client";
import TextField from "../inputs/TextField";
import FormSheet from "./FormSheet";

export default function GreetingSheet({ client, ...sheet }) {
    return (
        <FormSheet
            title="Como chamar?"
            message={`O contato está salvo como “${client.name}”. Qual nome vai nas mensagens?`}
            schema={greetingForm}
            values={{ greeting: "" }}
            submit={{ title: "Salvar" }}
            {...sheet}
        >
            <TextField
                name="greeting"
                label="Chamar de"
                icon="happy-outline"
                autoCapitalize="words"
                autoFocus
            />
        </FormSheet>
    );
}
