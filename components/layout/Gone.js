import EmptyState from "../EmptyState";

/** For a record that is still loading (undefined) or that was deleted (null), perhaps on another phone. */
export default function Gone({ record }) {
    return record === null && <EmptyState icon="trash-outline" title="Este registro foi excluído" />;
}
