import { ListRow, RowGroup, Section } from "../../components/index.js";
import useAttentionItems from "./useAttentionItems.js";

const AttentionSection = () => {
  const items = useAttentionItems();
  if (items.length === 0) return null;
  return (
    <Section title="Needs you">
      <RowGroup>
        {items.map(({ key, ...props }) => (
          <ListRow key={key} {...props} />
        ))}
      </RowGroup>
    </Section>
  );
};

export default AttentionSection;
