import EmptyState from "../EmptyState";
import StackScreen from "./StackScreen";

/** For a record that is still loading (undefined) or that was deleted (null), perhaps on another phone. */
export default function GoneScreen({ title, record }) {
    return (
        <StackScreen title={title}>
            {record === null && <EmptyState icon="trash-outline" title="Este registro foi excluído" />}
        </StackScreen>
    );
}
