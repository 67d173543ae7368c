import { memo } from "react";
import { StyleSheet } from "react-native";
import { Avatar, Button, Card, ListRow, Row } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";

/** Each handler but `onPress`, which opens the client, gets `rule`. */
const DueRuleCard = ({ rule, onPress, onMessage, onBook, onSnooze }) => {
  const today = useToday();
  const { lastJobAt, contactedAt } = rule;
  const title = joinDetails(rule.clientName, rule.propertyName);
  const dueText = joinDetails(
    `Due ${formatShortDate(rule.dueDate, today)}`,
    contactedAt > lastJobAt && `Asked ${formatShortDate(contactedAt, today)}`,
  );
  const buttons = [
    { label: "Later", variant: "secondary", onSelect: onSnooze },
    (rule.phone || rule.email) && {
      label: rule.phone ? "Text" : "Email",
      variant: "tinted",
      onSelect: onMessage,
    },
    { label: "Book", variant: "primary", onSelect: onBook },
  ].filter(Boolean);

  return (
    <Card gap={4} style={styles.card}>
      <ListRow
        leading={<Avatar name={rule.clientName} />}
        title={title}
        subtitle={
          lastJobAt ? `${dueText}\nLast visit ${formatShortDate(lastJobAt, today)}` : dueText
        }
        onPress={() => onPress(rule.clientId)}
      />
      <Row>
        {buttons.map(({ onSelect, ...button }) => (
          <Button
            key={button.label}
            {...button}
            aria-label={`${button.label}: ${title}`}
            isCompact
            onPress={() => onSelect(rule)}
            style={styles.button}
          />
        ))}
      </Row>
    </Card>
  );
};

export default memo(DueRuleCard);

const styles = StyleSheet.create({ card: { paddingTop: 5 }, button: { flex: 1 } });
