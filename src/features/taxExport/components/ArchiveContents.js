import { ListRow, RowGroup, Section } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";

const ArchiveContents = ({ summary }) => {
  const { usesIrsRules } = getTaxRegion(useProfile());
  const recordCounts = [
    formatCount(summary.invoiceCount, "invoice"),
    formatCount(summary.income.paymentCount, "payment"),
    formatCount(summary.expenseCount, "expense"),
    formatCount(summary.mileage.tripCount, "trip"),
  ].map((text) => text.replace(" ", "\u00a0"));

  return (
    <Section title="In the ZIP">
      <RowGroup>
        <ListRow
          icon="document-text"
          title="Summary PDF"
          subtitle={usesIrsRules ? "Totals by Schedule C line" : "Totals by category and quarter"}
        />
        <ListRow icon="grid" title="4 spreadsheets" subtitle={recordCounts.join(", ")} />
        <ListRow
          icon="receipt"
          title="Receipts"
          subtitle={formatCount(summary.receiptCount, "file")}
        />
      </RowGroup>
    </Section>
  );
};

export default ArchiveContents;
