import { memo } from "react";
import {
  EmptyState,
  FloatingButton,
  IconBox,
  PagedList,
  RecordCard,
  RowAmount,
  SearchField,
} from "../../../components/index.js";
import { useIsPro } from "../../plan/index.js";
import useSavedItemFormAction from "../hooks/useSavedItemFormAction.js";
import useSavedItems from "../hooks/useSavedItems.js";
import { describeSavedItem, splitDescription } from "../lib/describeItem.js";
import SavedItemsUpgradeBanner from "./SavedItemsUpgradeBanner.js";

const SavedItemCard = ({ item, onPress }) => (
  <RecordCard
    leading={<IconBox icon="bookmark" />}
    title={splitDescription(item.description).title}
    subtitle={describeSavedItem(item)}
    trailing={<RowAmount amountCents={item.unitPriceCents} />}
    onPress={() => onPress(item)}
  />
);
const MemoizedSavedItemCard = memo(SavedItemCard);

const SavedItemList = () => {
  const isFree = useIsPro() === false;
  const { itemsQuery, itemCount, isSearchable, setSearchQuery } = useSavedItems();
  const { run: openForm } = useSavedItemFormAction();
  const hasItems = itemCount > 0;
  const hasBanner = isFree && hasItems;

  const header = (
    <>
      {hasBanner ? <SavedItemsUpgradeBanner /> : null}
      {isSearchable ? (
        <SearchField label="Search saved items" onChangeText={setSearchQuery} />
      ) : null}
    </>
  );
  const emptyState = hasItems ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Check the spelling, or try fewer words."
    />
  ) : (
    <EmptyState
      icon="bookmark-outline"
      title="No saved items yet"
      message="Save what you charge for often, then add it to an estimate or invoice in one tap."
      actions={[
        isFree
          ? { label: "Unlock with Pro", icon: "lock-open-outline", onPress: openForm }
          : { label: "Add saved item", icon: "add", onPress: openForm },
      ]}
    />
  );

  return (
    <>
      <PagedList
        query={itemsQuery}
        header={hasBanner || isSearchable ? header : null}
        emptyState={emptyState}
        renderItem={({ item }) => <MemoizedSavedItemCard item={item} onPress={openForm} />}
      />
      {hasItems ? <FloatingButton label="Add saved item" onPress={openForm} /> : null}
    </>
  );
};

export default SavedItemList;
