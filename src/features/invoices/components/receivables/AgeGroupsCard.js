import { View } from "react-native";
import { AmountRow, Card, ProgressBar } from "../../../../components/index.js";

const GROUP_STYLE = { gap: 6 };

/** `groups` is the result of sumBalancesByAge. */
const AgeGroupsCard = ({ groups }) => {
  const maxCents = Math.max(...groups.map(({ balanceCents }) => balanceCents));
  return (
    <Card gap={12}>
      {groups.map(({ label, isLate, balanceCents }) => (
        <View key={label} style={GROUP_STYLE}>
          <AmountRow label={label} amountCents={balanceCents} />
          <ProgressBar
            fraction={balanceCents / maxCents}
            color={isLate ? "dangerText" : "accent"}
          />
        </View>
      ))}
    </Card>
  );
};

export default AgeGroupsCard;
