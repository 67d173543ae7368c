import { PixelRatio, StyleSheet } from "react-native";
import { createThemedStyles, useTheme } from "../../../../assets/theme/index.js";
import { AppText, Icon, Row, Touchable } from "../../../../components/index.js";
import { formatShortDate } from "../../../../helpers/dates.js";
import { getInitials, joinDetails } from "../../../../helpers/text.js";
import { formatJobTimeRange, formatJobTitle } from "../../../jobs/lib/jobText.js";
import { PENDING_STATUS_CONFIG } from "../../../recurrence/constants.js";
import { ENTRY_STATUS_CONFIG, HOUR_HEIGHT } from "../../constants.js";

const STATUS_ICONS = { blocked: "lock-closed", completed: "checkmark", in_progress: "play" };
const LINE_HEIGHT = 17;
const MAX_FONT_SCALE = 1.3;
const VERTICAL_PADDING = 4;
const BLOCK_GAP = 2;

const BlockText = ({ entry: { status }, style, ...props }) => {
  const toneStyle = useToneStyles()[ENTRY_STATUS_CONFIG[status].tone];
  return (
    <AppText
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[toneStyle, status === "cancelled" && styles.cancelled, style]}
      {...props}
    />
  );
};

const listIconNames = ({ status, recurrenceId }) =>
  [STATUS_ICONS[status], recurrenceId && "repeat"].filter(Boolean);

const BlockIcons = ({ entry }) =>
  listIconNames(entry).map((name) => (
    <Icon key={name} name={name} size={13} tone={ENTRY_STATUS_CONFIG[entry.status].tone} />
  ));

// A week column fits about six letters, so each word is shortened on its own line, not broken.
const listNameLines = (name, isFullWidth) =>
  isFullWidth ? name.split(/\s+/, 3) : [getInitials(name)];

const CompactContent = ({ entry, lineCount, isFullWidth }) => (
  <>
    {listNameLines(entry.propertyName ?? entry.clientName, isFullWidth)
      .slice(0, Math.max(lineCount - 1, 1))
      .map((text, index) => (
        <BlockText
          key={index}
          entry={entry}
          variant="captionStrong"
          numberOfLines={isFullWidth ? 1 : 2}
          style={styles.nameLine}
        >
          {text}
        </BlockText>
      ))}
    <BlockIcons entry={entry} />
  </>
);

const DetailedContent = ({ entry, lineCount, isFullWidth }) => {
  const timeRange = formatJobTimeRange(entry);
  const details =
    lineCount > 2
      ? [entry.clientName, timeRange, entry.address]
      : [joinDetails(timeRange, entry.clientName)];
  return (
    <>
      <Row gap={4}>
        <BlockText entry={entry} variant="label" style={styles.title}>
          {formatJobTitle(entry)}
        </BlockText>
        <BlockIcons entry={entry} />
        {isFullWidth ? (
          <BlockText entry={entry} variant="captionStrong" style={styles.status}>
            {ENTRY_STATUS_CONFIG[entry.status].label}
          </BlockText>
        ) : null}
      </Row>
      {details.slice(0, lineCount - 1).map((text, index) => (
        <BlockText key={index} entry={entry}>
          {text}
        </BlockText>
      ))}
    </>
  );
};

/** `block` is an item of layoutDay. An occurrence that is not a job yet is only outlined. */
const EntryBlock = ({ block, isCompact, onPress }) => {
  const { entry, startMinute, endMinute, columnIndex, columnCount } = block;
  const { colors, tones } = useTheme();
  const { label, tone } = ENTRY_STATUS_CONFIG[entry.status];
  const height = ((endMinute - startMinute) / 60) * HOUR_HEIGHT - BLOCK_GAP;
  const frame = {
    top: (startMinute / 60) * HOUR_HEIGHT + BLOCK_GAP / 2,
    left: `${(100 * columnIndex) / columnCount}%`,
    right: `${100 - (100 * (columnIndex + 1)) / columnCount}%`,
    height,
  };
  const fillStyle =
    entry.status in PENDING_STATUS_CONFIG
      ? [styles.pending, { borderColor: tones[tone].text, backgroundColor: colors.surface }]
      : { backgroundColor: tones[tone].background };
  const lineHeight = LINE_HEIGHT * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const Content = isCompact ? CompactContent : DetailedContent;
  const dateText = formatShortDate(entry.startAt, entry.startAt);

  return (
    <Touchable
      aria-label={[
        formatJobTitle(entry),
        entry.clientName,
        dateText,
        formatJobTimeRange(entry),
        label,
      ].join(", ")}
      onPress={() => onPress(entry)}
      style={[styles.block, isCompact && styles.compactBlock, fillStyle, frame]}
    >
      <Content
        entry={entry}
        lineCount={Math.floor((height - 2 * VERTICAL_PADDING) / lineHeight)}
        isFullWidth={columnCount === 1}
      />
    </Touchable>
  );
};

export default EntryBlock;

const useToneStyles = createThemedStyles(({ tones }) =>
  Object.fromEntries(Object.entries(tones).map(([name, { text }]) => [name, { color: text }])),
);

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    marginRight: BLOCK_GAP,
    paddingHorizontal: 8,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: 8,
    overflow: "hidden",
  },
  compactBlock: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
    columnGap: 2,
    paddingLeft: 3,
    paddingRight: 0,
  },
  nameLine: { width: "100%" },
  pending: { borderWidth: 1, borderStyle: "dashed" },
  cancelled: { textDecorationLine: "line-through" },
  title: { flex: 1 },
  status: { textDecorationLine: "none" },
});
