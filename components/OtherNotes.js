import Notice from "./Notice";

/** What another phone wrote in a record's notes, when the two texts didn't fit together. */
export default function OtherNotes({ record: { otherNotes } }) {
    return (
        <Notice
            text={otherNotes && `Anotado em outro aparelho, e não coube nas observações: ${otherNotes}`}
        />
    );
}
