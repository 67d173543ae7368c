import { Fragment, useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Divider, Section, TextButton, useCurrency } from "../../../../components/index.js";
import { MAX_AMOUNT_CENTS } from "../../../../helpers/limits.js";
import { formatCount } from "../../../../helpers/text.js";
import { sumCents } from "../../lib/account/ledger.js";
import spreadAmount from "../../lib/account/spreadAmount.js";
import { partAmountSchema } from "../../lib/paymentSchema.js";
import AllocationRow from "./AllocationRow.js";

const ROWS_PER_PAGE = 20;

const readCents = (value) => partAmountSchema.safeParse(value).data ?? null;

/**
 * The `allocations` field: how the amount spreads over `choices.parts` after the client's debt.
 * Until it is typed, a new payment's amount is the sum of the chosen parts.
 */
const AllocationList = ({ form: { control, setValue }, choices, isEdit }) => {
  const { parts, debtCents, creditCents } = choices;
  const { formatAmount } = useCurrency();
  const [rowCount, setRowCount] = useState(
    Math.min(ROWS_PER_PAGE, parts.findLastIndex(({ amountCents }) => amountCents !== 0) + 1),
  );
  const [amount, allocations, isCreditUsed] = useWatch({
    control,
    name: ["amountCents", "allocations", "isCreditUsed"],
  });
  const chosenParts = parts.map((part, index) => ({
    ...part,
    amountCents: readCents(allocations[index].amountCents),
  }));
  const chosenCents = sumCents(spreadAmount(Infinity, chosenParts)) + debtCents;
  // Credit goes only to the parts that have no typed amount.
  const usedCreditCents = isCreditUsed ? creditCents : 0;
  const defaultCents = Math.max(sumCents(chosenParts) + debtCents, chosenCents - usedCreditCents);
  const isAmountDerived = !isEdit && typeof amount === "number";
  useEffect(() => {
    if (isAmountDerived) setValue("amountCents", Math.min(defaultCents, MAX_AMOUNT_CENTS));
  }, [isAmountDerived, defaultCents, setValue]);

  const availableCents = readCents(amount) - debtCents;
  const shares = spreadAmount(availableCents + usedCreditCents, chosenParts);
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
