import dayjs from "dayjs";
import { useState } from "react";
import { View } from "react-native";
import { AppText, Card, useCurrency } from "../../../components/index.js";
import RevenueChart from "./RevenueChart.js";

const RevenueCard = ({ months, revenueCents }) => {
  const { formatAmount } = useCurrency();
  const currentMonthIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentMonthIndex);
  const describedMonths = months.map((month, index) => {
    const format = index === currentMonthIndex ? "MMMM [so far]" : "MMMM YYYY";
    const description = `${dayjs(month.monthKey).format(format)}: ${formatAmount(month.revenueCents)}`;
    return { ...month, description };
  });

  return (
    <Card gap={6}>
      <View>
        <AppText role="heading" variant="secondary" color="textMuted">
          {`Revenue, last ${months.length} months`}
        </AppText>
        <AppText
          variant="figure"
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {formatAmount(revenueCents)}
        </AppText>
        <AppText variant="label" color="primaryText" isTabular>
          {describedMonths[selectedIndex].description}
        </AppText>
      </View>
      <RevenueChart
        months={describedMonths}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
};

export default RevenueCard;
