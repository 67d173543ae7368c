import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import {
  AmountRow,
  AppText,
  ButtonPair,
  Card,
  EmptyCard,
  FilterChips,
  PagedList,
  QueryBoundary,
  Screen,
  useArrayPages,
} from "../../components/index.js";
import {
  DEFAULT_PERIOD,
  listPeriodOptions,
  StatementEventCard,
  useSendStatementAction,
  useStatement,
} from "../../features/statements/index.js";
import { formatDateRange } from "../../helpers/dates.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const Statement = ({ statement, period, onPeriodChange }) => {
  const navigation = useNavigation();
  const { openInvoice, openPayment } = useRecordNavigation();
  const { client, events, openingCents, closingCents, fromDate, toDate, today } = statement;
  const sendAction = useSendStatementAction(client, period);
  const query = useArrayPages(useMemo(() => events.toReversed(), [events]));
  const renderEvent = useCallback(
    ({ item }) => (
      <StatementEventCard event={item} onPressInvoice={openInvoice} onPressPayment={openPayment} />
    ),
    [openInvoice, openPayment],
  );
  const openPreview = () =>
    navigation.navigate(ROUTES.DOCUMENT_PREVIEW, {
      type: "statement",
      id: { clientId: client.id, period },
    });

  return (
    <Screen
      title="Statement"
      footer={
        <ButtonPair
          primary={{ label: "Send PDF", onPress: openPreview }}
          secondary={{ label: "Send as text", onPress: sendAction.run }}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderEvent}
        header={
          <>
            <FilterChips
              label="Period"
              options={listPeriodOptions(today)}
              value={period}
              onChange={onPeriodChange}
            />
            <Card gap={6}>
              <AppText variant="bodyStrong">{client.name}</AppText>
              <AppText variant="secondary" color="textMuted">
                {formatDateRange(fromDate, toDate, today)}
              </AppText>
              <AmountRow label="Opening balance" amountCents={openingCents} />
              <AmountRow
                label={closingCents < 0 ? "Credit" : "Closing balance"}
                amountCents={Math.abs(closingCents)}
                isEmphasized
              />
            </Card>
          </>
        }
        emptyState={<EmptyCard message="No invoices or payments in this period." />}
      />
    </Screen>
  );
};

/** A client's invoices and payments, newest first, and the ways to send them. */
const StatementScreen = ({ route }) => {
  const [period, setPeriod] = useState(DEFAULT_PERIOD);
  return (
    <QueryBoundary query={useStatement(route.params.clientId, period)} screenTitle="Statement">
      {(statement) => (
        <Statement statement={statement} period={period} onPeriodChange={setPeriod} />
      )}
    </QueryBoundary>
  );
};

export default StatementScreen;
