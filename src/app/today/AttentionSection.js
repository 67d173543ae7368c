import { ListRow, RowGroup, Section } from "../../components/index.js";

/** It follows `children`, the day's work, unless the day is empty or an item is critical. */
const AttentionSection = ({ items, isDayEmpty, children }) => {
  const isFirst = isDayEmpty || items[0]?.tone === "danger";
  const section = items.length > 0 && (
    <Section title="Needs you">
      <RowGroup>
        {items.map(({ key, ...props }) => (
          <ListRow key={key} {...props} />
        ))}
      </RowGroup>
    </Section>
  );

  return (
    <>
      {isFirst ? section : null}
      {children}
      {isFirst ? null : section}
    </>
  );
};

export default AttentionSection;
