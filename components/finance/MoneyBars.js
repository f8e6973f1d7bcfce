import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { colors, fonts } from "../../theme";

const HEIGHT = 170;
const SECTIONS = 4;

/** `bars` are `{ label, cents, color }`. A loss hangs below the axis. The figures are given as text beside it. */
export default function MoneyBars({ bars, label }) {
    const [width, setWidth] = useState(0);
    const values = bars.map((bar) => bar.cents);
    const [highest, lowest] = [Math.max(0, ...values), Math.min(0, ...values)];
    const step = Math.max(1, Math.ceil((highest - lowest) / SECTIONS));
    const [above, below] = [
        Math.ceil(highest / step) || (lowest < 0 ? 1 : SECTIONS),
        Math.ceil(-lowest / step),
    ];
    const slot = width / bars.length;
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && (
                <View aria-hidden inert style={{ paddingLeft: slot * 0.2 }}>
                    <BarChart
                        data={bars.map((bar) => ({
                            value: bar.cents,
                            label: bar.label,
                            frontColor: bar.color,
                        }))}
                        width={width - slot * 0.4}
                        barWidth={slot * 0.6}
                        spacing={slot * 0.4}
                        initialSpacing={0}
                        endSpacing={0}
                        maxValue={above * step}
                        stepValue={step}
                        stepHeight={HEIGHT / (above + below)}
                        noOfSections={above}
                        noOfSectionsBelowXAxis={below}
                        mostNegativeValue={-below * step}
                        negativeStepValue={step}
                        negativeStepHeight={HEIGHT / (above + below)}
                        xAxisLabelsAtBottom
                        hideYAxisText
                        yAxisLabelWidth={0}
                        yAxisThickness={0}
                        xAxisColor={colors.inputLine}
                        rulesColor={colors.line}
                        xAxisLabelTextStyle={{ fontFamily: fonts.strong, fontSize: 11, color: colors.quiet }}
                        barBorderRadius={4}
                        disablePress
                        disableScroll
                    />
                </View>
            )}
        </View>
    );
}
