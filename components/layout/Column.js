import { View } from "react-native";
import { space } from "../../theme";

export default function Column({ gap = "md", style, ...props }) {
    return <View style={[{ gap: space[gap] }, style]} {...props} />;
}
