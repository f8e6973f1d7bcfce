import { greetingOf } from "../../core/messaging/greeting";
import { askGreeting } from "../../store/clients/clients";
import Button from "../Button";

/** Offered while the saved name doesn't say what to call the client, so that her messages go without one. */
export default function GreetingPrompt({ client }) {
    if (!client.id || greetingOf(client)) return null;
    return (
        <Button
            title="Como chamar?"
            label={`Como chamar ${client.name}?`}
            icon="happy-outline"
            small
            onPress={() => askGreeting(client)}
        />
    );
}
