import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import {
  AmountField,
  AmountRow,
  AppText,
  Banner,
  Divider,
  RowAmount,
  Section,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import { formatNumber } from "../../../helpers/numbers.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { getWorkPriceCents, isSignedWork } from "../../jobBilling/lib/billableWork.js";
import { formatLinePrice } from "../../pricing/lib/describeLine.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import { splitDescription } from "../../savedItems/lib/describeItem.js";
import { showTimeSheet } from "../../timeEntries/index.js";
import CloseoutRow from "./CloseoutRow.js";

const describeWork = (item, formatAmount) => {
  const { title } = splitDescription(item.lines[0].description);
  if (isSignedWork(item)) {
    return {
      title,
      subtitle: joinDetails(
        item.type === "changeOrder" && "Change order",
        `As signed in ${item.number}`,
      ),
    };
  }
  if (item.type === "time")
    return { title, subtitle: formatLinePrice(item.lines[0], formatAmount) };
  if (item.type !== "expense") return { title };
  const { amountCents, markupPct } = item.expense;
  return {
    title,
    subtitle:
      markupPct > 0
        ? `Cost ${formatAmount(amountCents)}, plus ${formatNumber(markupPct)}%`
        : "At cost",
  };
};

const describeInvoice = ({ number, lines, paidCents }, formatAmount) => ({
  title: number ?? "Draft invoice",
  subtitle:
    paidCents > 0 ? `${formatAmount(paidCents)} already paid` : formatCount(lines.length, "line"),
});

const BillSection = ({ job, form, plan, onEdit }) => {
  const { formatAmount } = useCurrency();
  const { taxLabel } = getTaxRegion(useProfile());
  const timeAction = useAction(() => showTimeSheet(job));
  const { billRows, needsPrice, credit, addedTaxCents, dueCents } = plan;
  const isBilled = Boolean(plan.send);
  if (billRows.length === 0 && !needsPrice) return null;

  const renderRow = (row) => (
    <Fragment key={row.key}>
      <CloseoutRow
        {...{ form, row }}
        {...(row.item
          ? describeWork(row.item, formatAmount)
          : describeInvoice(row.invoice, formatAmount))}
        value={
          <RowAmount
            amountCents={row.item ? getWorkPriceCents(row.item) : row.invoice.balanceCents}
          />
        }
      />
      <Divider />
    </Fragment>
  );

  return (
    <Section
      title="Bill"
      action={
        isBilled ? { label: plan.isLocked ? "Add extras" : "Edit invoice", onPress: onEdit } : null
      }
    >
      {needsPrice && job.hourlyRateCents ? (
        <Banner
          message="This job is hourly, and has no time yet."
          action={{ label: "Add time", onPress: timeAction.run }}
        />
      ) : null}
      {needsPrice ? (
        <AmountField
          control={form.control}
          name="priceCents"
          label={job.hourlyRateCents ? "Or a flat price" : "Price"}
        />
      ) : null}
      <View style={styles.rows}>{billRows.map(renderRow)}</View>
      {addedTaxCents > 0 && <AmountRow label={taxLabel} amountCents={addedTaxCents} />}
      {credit ? (
        <CloseoutRow
          form={form}
          row={credit}
          title="Use their credit"
          value={<RowAmount amountCents={-credit.cents} />}
        />
      ) : null}
      {isBilled ? <AmountRow label="Total" amountCents={dueCents} isEmphasized /> : null}
      {!isBilled && billRows.length > 0 && (
        <AppText variant="secondary" color="textMuted">
          No invoice now. The job waits under To invoice, and this client's next one starts the same
          way.
        </AppText>
      )}
    </Section>
  );
};

export default BillSection;

const styles = StyleSheet.create({ rows: { marginTop: -8 } });
