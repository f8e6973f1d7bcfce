import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardProvider } from "./components/layout/keyboard";
import SheetHost from "./components/sheets/SheetHost";
import DoubleTapGuard from "./components/taps/DoubleTapGuard";
import Toast from "./components/Toast";
import SessionGate from "./navigation/SessionGate";
import CrashBoundary from "./screens/account/CrashBoundary";
import { launch } from "./store/account/session";
import { colors, fontFiles } from "./theme";

export default function App() {
    const [hasFonts, fontError] = useFonts(fontFiles);
    // A browser redraws the text when a font arrives; a phone doesn't.
    const canDraw = hasFonts || fontError || Platform.OS === "web";

    useEffect(() => {
        launch();
    }, []);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar style="dark" />
                {canDraw && (
                    <DoubleTapGuard>
                        <CrashBoundary>
                            {/* Preloading shows iOS's keyboard for a moment at launch. */}
                            <KeyboardProvider preload={false}>
                                <SheetHost>
                                    <SessionGate />
                                </SheetHost>
                            </KeyboardProvider>
                        </CrashBoundary>
                    </DoubleTapGuard>
                )}
                <Toast />
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    // In a browser the closed drawer lies beside the page, and only "clip" keeps it from being scrolled to.
    root: { flex: 1, backgroundColor: colors.ground, ...Platform.select({ web: { overflow: "clip" } }) },
});
