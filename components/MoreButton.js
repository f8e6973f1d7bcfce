import { choose } from "../store/runtime/sheets";
import IconButton from "./IconButton";

/** Three dots, with the rare `actions` behind them. Each is `{ title, kind, onPress }`. */
export default function MoreButton({ actions }) {
    async function offer() {
        const chosen = await choose(
            "Mais opções",
            null,
            actions.map(({ title, kind, onPress }) => ({ label: title, kind, value: onPress })),
        );
        await chosen?.();
    }
    return <IconButton icon="ellipsis-horizontal" label="Mais opções" onPress={offer} />;
}
