import { Fragment, memo } from "react";
import { QueryBoundary, ScreenScrollView, Section } from "../../../components/index.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import useMatchGroups from "../hooks/useMatchGroups.js";
import NoMatches from "./NoMatches.js";
import RESULT_TYPES from "./resultTypes.js";

const MAX_CARD_COUNT = 3;

const MatchGroup = ({ type, records, onSelectType }) => {
  const recordNavigation = useRecordNavigation();
  const { label, renderCard } = RESULT_TYPES[type];
  const action = { label: `See all ${label.toLowerCase()}`, onPress: () => onSelectType(type) };
  return (
    <Section title={label} action={records.length > MAX_CARD_COUNT ? action : null}>
      {records.slice(0, MAX_CARD_COUNT).map((record) => (
        <Fragment key={record.id}>{renderCard(record, recordNavigation)}</Fragment>
      ))}
    </Section>
  );
};
const MemoizedMatchGroup = memo(MatchGroup);

/** The first few matches of each type. */
const MatchGroups = ({ query, onSelectType }) => {
  const groupsQuery = useMatchGroups(query, MAX_CARD_COUNT + 1);
  const renderGroup = (group) => (
    <MemoizedMatchGroup key={group.type} {...group} onSelectType={onSelectType} />
  );

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <QueryBoundary query={groupsQuery} isInline>
        {(groups) => (groups.length > 0 ? groups.map(renderGroup) : <NoMatches />)}
      </QueryBoundary>
    </ScreenScrollView>
  );
};

export default MatchGroups;
