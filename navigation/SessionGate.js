import BlockedScreen from "../screens/account/BlockedScreen";
import FirstPullScreen from "../screens/account/FirstPullScreen";
import OnboardingScreen from "../screens/account/OnboardingScreen";
import { launch, useSession } from "../store/account/session";
import { useSync } from "../store/account/sync";
import { useBook } from "../store/runtime/book";
import AccountStack from "./AccountStack";
import SalonDrawer from "./SalonDrawer";

/** Chooses what she sees: sign-in, the first pull, onboarding or her salon. */
export default function SessionGate() {
    const { phase, notice } = useSession();
    const hasPulled = useSync((state) => state.hasPulled);
    const hasBusiness = useBook((state) => Boolean(state.setup?.business));

    if (phase === "loading") return null;
    if (phase === "blocked") return <BlockedScreen reason={notice} onRetry={launch} />;
    if (phase === "signedOut") return <AccountStack />;
    if (!hasPulled) return <FirstPullScreen />;
    return hasBusiness ? <SalonDrawer /> : <OnboardingScreen />;
}
