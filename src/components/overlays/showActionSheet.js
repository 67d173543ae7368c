import { View } from "react-native";
import ListRow from "../lists/ListRow.js";
import { openOverlay } from "./OverlayProvider.js";
import Sheet from "./Sheet.js";

/**
 * A menu. `actions` is `[{ label, icon, subtitle?, isDestructive?, key?, onPress }]`; falsy entries
 * are skipped. Resolves to the result of the chosen `onPress`, or to null when the sheet is closed.
 */
const showActionSheet = async ({ actions, ...sheetProps }) => {
  const chosenAction = await openOverlay((close) => (
    <Sheet {...sheetProps} onClose={close}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.key ?? action.label}
            icon={action.icon}
            tone={action.isDestructive ? "danger" : "primary"}
            title={action.label}
            subtitle={action.subtitle}
            trailing={null}
            onPress={() => close(action)}
          />
        ))}
      </View>
    </Sheet>
  ));
  return chosenAction ? chosenAction.onPress() : null;
};

export default showActionSheet;
