import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissSheets, useSheets } from "../../store/runtime/sheets";
import { radius, space } from "../../theme";
import AddressSheet from "./AddressSheet";
import ChargeSheet from "./ChargeSheet";
import ChoiceSheet from "./ChoiceSheet";
import DayOffSheet from "./DayOffSheet";
import FreeTimesSheet from "./FreeTimesSheet";
import GreetingSheet from "./GreetingSheet";
import JoinSheet from "./JoinSheet";
import MessagesSheet from "./MessagesSheet";
import MoneySheet from "./MoneySheet";
import NewPriceSheet from "./NewPriceSheet";
import NextVisitSheet from "./NextVisitSheet";
import PaymentSheet from "./PaymentSheet";
import PhoneSheet from "./PhoneSheet";
import PixKeySheet from "./PixKeySheet";
import ReasonSheet from "./ReasonSheet";
import RenewalSheet from "./RenewalSheet";
import SheetPanel from "./SheetPanel";
import StockSheet from "./StockSheet";
import WalkInSheet from "./WalkInSheet";
import WishSheet from "./WishSheet";

const SHEETS = {
    address: AddressSheet,
    charge: ChargeSheet,
    choice: ChoiceSheet,
    dayOff: DayOffSheet,
    freeTimes: FreeTimesSheet,
    greeting: GreetingSheet,
    join: JoinSheet,
    messages: MessagesSheet,
    money: MoneySheet,
    nextVisit: NextVisitSheet,
    payment: PaymentSheet,
    phone: PhoneSheet,
    pixKey: PixKeySheet,
    reason: ReasonSheet,
    renewal: RenewalSheet,
    newPrice: NewPriceSheet,
    stock: StockSheet,
    walkIn: WalkInSheet,
    wish: WishSheet,
};

const RISE_MS = 160;

/** Draws the open sheets over its children, header and tabs included. Those under the top one keep their state. */
export default function SheetHost({ children }) {
    const { sheets } = useSheets();
    const { top, bottom } = useSafeAreaInsets();
    const isOpen = sheets.length > 0;
    // A browser styles the whole app again to make it inert, so that waits until the sheet is drawn.
    const isInert = useDeferredValue(isOpen) && isOpen;

    return (
        <>
            {/* If it could be flattened, each change of aria-hidden would move all its native children. */}
            <View style={styles.app} collapsable={false} aria-hidden={isOpen} inert={isInert}>
                {children}
            </View>
            {isOpen && (
                <SheetPanel
                    topOffset={top + space.lg}
                    riseMs={RISE_MS}
                    style={styles.sheet}
                    onClosed={dismissSheets}
                >
                    {sheets.map(({ key, name, props, answer }, index) => {
                        const Sheet = SHEETS[name];
                        return (
                            <View
                                key={key}
                                style={[
                                    { paddingBottom: bottom },
                                    index < sheets.length - 1 && styles.covered,
                                ]}
                            >
                                <Sheet {...props} answer={answer} />
                            </View>
                        );
                    })}
                </SheetPanel>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    app: { flex: 1 },
    sheet: { borderTopLeftRadius: radius.bar, borderTopRightRadius: radius.bar },
    covered: { display: "none" },
});
