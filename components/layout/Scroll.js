import { FieldScroll } from "./keyboard";
import { page } from "./page";

export default function Scroll(props) {
    return (
        <FieldScroll contentContainerStyle={page.content} keyboardShouldPersistTaps="handled" {...props} />
    );
}
