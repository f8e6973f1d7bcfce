import { ScrollView } from "react-native";
import { page } from "./page";

export default function Scroll(props) {
    return <ScrollView contentContainerStyle={page.content} keyboardShouldPersistTaps="handled" {...props} />;
}
