import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/index.js";
import { groupByHeading } from "../lib/headings.js";

/** The first `maxCount` of `items` under their headings. `renderItem(item, index)` sets a key. */
const ChecklistGroups = ({ items, maxCount, renderItem }) => {
  const orderedItems = groupByHeading(items).flatMap((group) => group.items);
  return groupByHeading(orderedItems.slice(0, maxCount)).map((group) => (
    <View key={group.heading}>
      {group.heading ? (
        <AppText role="heading" variant="label" color="textMuted" style={styles.heading}>
          {group.heading}
        </AppText>
      ) : null}
      {group.items.map(renderItem)}
    </View>
  ));
};

export default ChecklistGroups;

const styles = StyleSheet.create({ heading: { paddingTop: 8 } });
