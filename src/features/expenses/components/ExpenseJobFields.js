import { useWatch } from "react-hook-form";
import { SwitchRow, TextField, useCurrency } from "../../../components/index.js";
import { JobField } from "../../jobs/index.js";
import { PercentageField } from "../../pricing/index.js";
import { useLastMarkup } from "../hooks/useExpenses.js";
import computeBilledCents from "../lib/computeBilledCents.js";
import { expenseSchema } from "../lib/expenseSchema.js";

const billedAmountSchema = expenseSchema.pick({ amountCents: true, markupPct: true });

/** The expense's job, and whether and how its client is billed for it. */
const ExpenseJobFields = ({ form: { control, setValue }, isBillable }) => {
  const { formatAmount } = useCurrency();
  const [jobId, amountCents, markupPct] = useWatch({
    control,
    name: ["jobId", "amountCents", "markupPct"],
  });
  const { data: lastMarkupPct } = useLastMarkup();
  const setMarkup = (value) =>
    setValue("markupPct", value, { shouldDirty: true, shouldValidate: true });
  const isBilled = markupPct !== null;
  const { data: amounts } = billedAmountSchema.safeParse({ amountCents, markupPct });

  return (
    <>
      <JobField control={control} name="jobId" onSelect={(job) => job || setMarkup(null)} />
      {jobId && isBillable ? (
        <SwitchRow
          title="Bill to the client"
          subtitle={
            isBilled && amounts
              ? `They see ${formatAmount(computeBilledCents(amounts))}, never your cost or markup`
              : "Adds it to the job's invoice"
          }
          value={isBilled}
          onChange={(isOn) => setMarkup(isOn ? (lastMarkupPct ?? 0) : null)}
        />
      ) : null}
      {isBilled ? (
        <>
          <TextField
            control={control}
            name="description"
            label="On the invoice"
            placeholder="Materials"
          />
          <PercentageField control={control} name="markupPct" label="Markup" />
        </>
      ) : null}
    </>
  );
};

export default ExpenseJobFields;
