import { Fragment, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Divider, Section, TextButton, useCurrency } from "../../../../components/index.js";
import { formatCount } from "../../../../helpers/text.js";
import { sumCents } from "../../lib/account/ledger.js";
import spreadAmount from "../../lib/account/spreadAmount.js";
import { partAmountSchema } from "../../lib/paymentSchema.js";
import AllocationRow from "./AllocationRow.js";

const ROWS_PER_PAGE = 20;

const readCents = (value) => partAmountSchema.safeParse(value).data ?? null;

/** The `allocations` field: how the typed amount spreads over `parts` after the client's debt. */
const AllocationList = ({ control, parts, debtCents }) => {
  const { formatAmount } = useCurrency();
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const [amount, allocations] = useWatch({ control, name: ["amountCents", "allocations"] });
  const availableCents = readCents(amount) - debtCents;
  const shares = spreadAmount(
    availableCents,
    parts.map((part, index) => ({
      ...part,
      amountCents: readCents(allocations[index].amountCents),
    })),
  );
  const paidCount = shares.filter(({ amountCents }) => amountCents > 0).length;
  const extraCents = availableCents - sumCents(shares);

  return (
    <Section
      title={`Pays ${formatCount(paidCount, "invoice")}${extraCents > 0 ? "" : ", oldest first"}`}
      detail={extraCents > 0 && `${formatAmount(extraCents)} extra`}
    >
      <View>
        {parts.slice(0, rowCount).map((part, index) => (
          <Fragment key={part.invoiceId}>
            {index > 0 && <Divider />}
            <AllocationRow {...{ control, index, part }} shareCents={shares[index].amountCents} />
          </Fragment>
        ))}
        {parts.length > rowCount && (
          <TextButton
            label="Show more invoices"
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        )}
      </View>
    </Section>
  );
};

export default AllocationList;
