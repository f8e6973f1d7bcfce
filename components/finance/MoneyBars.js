import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { moneyScale, scaleWords } from "../../core/moneyScale";
import { colors, textStyles } from "../../theme";
import AppText from "../AppText";
import { inRow } from "../layout/Row";

const HEIGHT = 150;
const SCALE_WIDTH = 54;

/**
 * `groups` are `{ label, bars }`, with as many `{ cents, color }` in each. A loss hangs below the axis.
 * The figures are given as text beside it.
 */
export default function MoneyBars({ groups, label }) {
    const [width, setWidth] = useState(0);
    const scaleWidth = SCALE_WIDTH * Math.min(useWindowDimensions().fontScale, 1.5);
    const { step, above, below } = moneyScale(groups.flatMap(({ bars }) => bars.map((bar) => bar.cents)));
    const stepHeight = HEIGHT / (above + below);
    const slot = (width - scaleWidth) / groups.length;
    const gap = slot * 0.3;
    const data = groups.flatMap(({ bars }) =>
        bars.map(({ cents, color }, index) => ({
            value: cents,
            frontColor: color,
            barWidth: (slot - gap) / bars.length,
            spacing: index === bars.length - 1 ? gap : 0,
        })),
    );
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            {width > 0 && (
                <View aria-hidden inert>
                    <BarChart
                        data={data}
                        width={width - scaleWidth}
                        initialSpacing={0}
                        endSpacing={0}
                        maxValue={above * step}
                        stepValue={step}
                        stepHeight={stepHeight}
                        noOfSections={above}
                        noOfSectionsBelowXAxis={below}
                        mostNegativeValue={-below * step}
                        negativeStepValue={step}
                        negativeStepHeight={stepHeight}
                        formatYLabel={(cents) => scaleWords(Number(cents))}
                        yAxisLabelWidth={scaleWidth}
                        yAxisTextStyle={styles.mark}
                        yAxisThickness={0}
                        xAxisColor={colors.inputLine}
                        xAxisLabelsHeight={0}
                        rulesColor={colors.line}
                        barBorderRadius={3}
                        animationDuration={0}
                        disablePress
                        disableScroll
                    />
                    <View style={[styles.labels, { marginLeft: scaleWidth - gap / 2, marginRight: gap / 2 }]}>
                        {groups.map((group, index) => (
                            <AppText
                                key={index}
                                variant="caption"
                                color={colors.quiet}
                                centered
                                style={inRow.fill}
                            >
                                {group.label}
                            </AppText>
                        ))}
                    </View>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { ...textStyles.caption, color: colors.quiet },
    labels: { flexDirection: "row" },
});
