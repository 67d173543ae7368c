import { View } from "react-native";
import {
  AppText,
  Button,
  ListRow,
  QueryBoundary,
  RowAmount,
  SearchField,
  Sheet,
  TextButton,
  useAction,
} from "../../../components/index.js";
import { useIsPro } from "../../plan/index.js";
import savedItemApi from "../api/savedItemApi.js";
import useSavedItemFormAction from "../hooks/useSavedItemFormAction.js";
import useSavedItems from "../hooks/useSavedItems.js";
import { describeSavedItem, splitDescription } from "../lib/describeItem.js";
import SavedItemsUpgradeBanner from "./SavedItemsUpgradeBanner.js";

const NO_ITEMS_MESSAGE =
  "Nothing saved yet. Save what you charge for often, then add it in one tap.";

/** Picks a saved item. `onSelect(line)` receives a document line with a quantity of 1. */
const SavedItemSheet = ({ onSelect, onClose }) => {
  const isPro = useIsPro();
  const { itemsQuery, itemCount, matchCount, isSearchable, setSearchQuery } = useSavedItems();
  const formAction = useSavedItemFormAction();
  const pickAction = useAction(async (services, id) => {
    const line = await savedItemApi.pickSavedItem(services, id);
    onClose();
    onSelect(line);
  });

  return (
    <Sheet
      title="Saved items"
      subtitle={isPro === false ? "Comes with Pro" : null}
      icon="bookmark"
      isFullHeight={isSearchable}
      toolbar={
        isSearchable ? (
          <SearchField label="Search saved items" onChangeText={setSearchQuery} />
        ) : null
      }
      footer={
        <Button label="Add saved item" icon="add" variant="tinted" onPress={formAction.run} />
      }
      onClose={onClose}
    >
      {isPro === false && itemCount > 0 ? <SavedItemsUpgradeBanner /> : null}
      <QueryBoundary query={itemsQuery} isInline>
        {() => (
          <View>
            {itemsQuery.items.map((item) => (
              <ListRow
                key={item.id}
                title={splitDescription(item.description).title}
                subtitle={describeSavedItem(item)}
                trailing={null}
                value={<RowAmount amountCents={item.unitPriceCents} />}
                onPress={() => pickAction.run(item.id)}
              />
            ))}
            {itemsQuery.items.length === 0 && (
              <AppText color="textMuted">
                {isSearchable ? "Nothing matches that search." : NO_ITEMS_MESSAGE}
              </AppText>
            )}
            {itemsQuery.items.length < matchCount && (
              <TextButton label="Show more" onPress={itemsQuery.loadNextPage} />
            )}
          </View>
        )}
      </QueryBoundary>
    </Sheet>
  );
};

export default SavedItemSheet;
