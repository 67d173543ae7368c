import dayjs from "dayjs";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { AppText, useCurrency, useLayoutSize } from "../../../components/index.js";
import { clampNumber } from "../../../helpers/numbers.js";
import { formatAxisTick, listAxisTicks } from "../lib/revenueAxis.js";
import RevenueLine from "./RevenueLine.js";

const PLOT_HEIGHT = 150;
const LABEL_HEIGHT = 20;
const PAN_ACTIVATION_DISTANCE = 8;
const MAX_TAP_DURATION_MS = 5000;

const AxisLabel = (props) => (
  <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2} {...props} />
);

/** Each of `months` is `{ monthKey, revenueCents, description }`. A tap or a drag selects one. */
const RevenueChart = ({ months, selectedIndex, onSelect }) => {
  const { symbol } = useCurrency();
  const [size, handleLayout] = useLayoutSize();
  const amounts = months.map((month) => month.revenueCents);
  const ticks = listAxisTicks(amounts);

  const selectMonth = ({ x }) =>
    onSelect(clampNumber(Math.floor((x / size.width) * months.length), 0, months.length - 1));
  // A month's column is narrower than a finger, so the whole plot is the touch target.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
      .onUpdate(selectMonth),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(MAX_TAP_DURATION_MS)
      .maxDistance(PAN_ACTIVATION_DISTANCE)
      .onStart(selectMonth),
  );

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.amountAxis}>
        {ticks.map((cents) => (
          <View key={cents} style={styles.tick}>
            <AxisLabel>{formatAxisTick(cents, symbol)}</AxisLabel>
          </View>
        ))}
      </View>
      <View style={styles.column}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false} onLayout={handleLayout} style={styles.plot}>
            {size ? (
              <RevenueLine
                amounts={amounts}
                ticks={ticks}
                selectedIndex={selectedIndex}
                verticalInset={LABEL_HEIGHT / 2}
                {...size}
              />
            ) : null}
            {months.map(({ monthKey, description }) => (
              <View
                key={monthKey}
                accessible
                role="img"
                aria-label={description}
                style={styles.column}
              />
            ))}
          </View>
        </GestureDetector>
        <View aria-hidden style={styles.monthAxis}>
          {months.map(({ monthKey }, index) => (
            <View key={monthKey} style={styles.column}>
              {index % 2 === 0 ? (
                <AxisLabel isCentered style={styles.monthLabel}>
                  {dayjs(monthKey).format("MMM")}
                </AxisLabel>
              ) : null}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
};

export default RevenueChart;

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 8 },
  amountAxis: { height: PLOT_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  tick: { height: LABEL_HEIGHT, justifyContent: "center" },
  column: { flex: 1 },
  plot: { height: PLOT_HEIGHT, flexDirection: "row" },
  monthAxis: { flexDirection: "row" },
  // It extends into the unlabelled columns beside it.
  monthLabel: { marginHorizontal: -14 },
});
