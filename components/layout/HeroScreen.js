import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "../../theme";
import AppText from "../AppText";
import Note from "../Note";
import Wordmark from "../Wordmark";
import Footer from "./Footer";
import Ground from "./Ground";
import { page } from "./page";
import Scroll from "./Scroll";

/** The frame of everything before the agenda: a coral hero over a white sheet. `compact` leaves more room for a form. */
export default function HeroScreen({ title, subtitle, compact, footer, children }) {
    const { top } = useSafeAreaInsets();
    return (
        <Ground shades={[colors.primary, colors.primarySoft, colors.surface]}>
            <View style={[styles.circle, styles.leftCircle]} />
            <View style={[styles.circle, styles.rightCircle]} />
            <Scroll style={{ marginTop: top }} contentContainerStyle={styles.scroll}>
                <View style={[styles.hero, !compact && styles.tallHero]}>
                    <Wordmark large />
                </View>
                <View style={styles.sheet}>
                    <View style={page.content}>
                        <View style={styles.titles}>
                            <AppText variant="hero" color={colors.accent} centered>
                                {title}
                            </AppText>
                            {subtitle && <Note centered>{subtitle}</Note>}
                        </View>
                        {children}
                    </View>
                </View>
            </Scroll>
            <Footer>{footer}</Footer>
        </Ground>
    );
}

const styles = StyleSheet.create({
    scroll: { flexGrow: 1 },
    hero: { alignItems: "center", justifyContent: "center", paddingVertical: space.md },
    tallHero: { flexGrow: 1 },
    sheet: {
        flexGrow: 1,
        paddingTop: space.md,
        borderTopLeftRadius: radius.hero,
        borderTopRightRadius: radius.hero,
        backgroundColor: colors.surface,
    },
    titles: { gap: space.xs },
    circle: { position: "absolute", borderRadius: 200, backgroundColor: colors.glow },
    leftCircle: { top: -60, left: -70, width: 200, height: 200 },
    rightCircle: { top: 70, right: 0, width: 150, height: 150, transform: [{ translateX: 50 }] },
});
