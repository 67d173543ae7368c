import { memo } from "react";
import { IconBox, RecordCard } from "../../../components/index.js";
import { formatTaxability } from "../lib/formatTaxability.js";

const SavedItemCard = ({ item, onPress }) => (
  <RecordCard
    leading={<IconBox icon="bookmark" />}
    title={item.description}
    subtitle={formatTaxability(item)}
    amountCents={item.unitPriceCents}
    onPress={() => onPress(item)}
  />
);

export default memo(SavedItemCard);
