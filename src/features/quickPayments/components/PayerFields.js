import { useCallback, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { Field, FieldRow, RadioRow, RowAmount, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { ClientField } from "../../clients/index.js";
import { useBillableJobs } from "../../jobBilling/index.js";
import { formatJobTitle, JobField } from "../../jobs/index.js";
import { WALK_IN_NAME } from "../constants.js";
import usePaymentTargets from "../hooks/usePaymentTargets.js";
import { findDefaultTarget } from "../lib/paymentTargets.js";
import quickPaymentSchema from "../lib/quickPaymentSchema.js";
import SaleDescriptionField from "./SaleDescriptionField.js";

const MAX_INVOICE_ROW_COUNT = 7;
const MAX_JOB_ROW_COUNT = 3;

const describeTarget = ({ key, invoices, items }, hasJob, today) => {
  if (key === "sale" && hasJob && items.length === 0) {
    return {
      title: "Something extra",
      subtitle: "Nothing is owed for this job, so this makes another invoice",
    };
  }
  if (key === "sale") {
    return {
      title: hasJob ? "The job, in full" : "Something else",
      subtitle: "A paid invoice for exactly this amount",
    };
  }
  if (key === "advance")
    return { title: "In advance", subtitle: "Kept as credit until the job is billed" };
  if (key === "account")
    return { title: formatCount(invoices.length, "open invoice"), subtitle: "Oldest first" };
  if (key === "bill") {
    return {
      title: "Toward the job's bill",
      subtitle: joinDetails(
        ...invoices.map(({ number }) => number),
        "Less stays owed, more can be a tip",
      ),
    };
  }
  if (!invoices[0].number) return { title: "Draft invoice", subtitle: "Saving issues it" };
  return {
    title: invoices[0].number,
    subtitle: `Due ${formatShortDate(invoices[0].dueDate, today)}`,
  };
};

// Paid as something else, such a job would be invoiced a second time.
const UnbilledJobRows = ({ clientId, onSelect }) => {
  const today = useToday();
  const { data: jobs = [] } = useBillableJobs(clientId);
  return jobs
    .slice(0, MAX_JOB_ROW_COUNT)
    .map((job) => (
      <RadioRow
        key={job.id}
        isSelected={false}
        title={formatJobTitle(job)}
        subtitle={joinDetails(formatShortDate(job.startAt, today), "Not invoiced yet")}
        value={job.unbilledCents ? <RowAmount amountCents={job.unbilledCents} /> : null}
        onPress={() => onSelect(job)}
      />
    ));
};

/** Who paid, and what for. Until it is typed, the amount is what that target owes. */
const PayerFields = ({ form }) => {
  const { control, getValues, setValue } = form;
  const today = useToday();
  const { formatAmount } = useCurrency();
  const [clientId, jobId, targetKey, amount] = useWatch({
    control,
    name: ["clientId", "jobId", "targetKey", "amountCents"],
  });
  const { data: targets = [] } = usePaymentTargets({ clientId, jobId });
  const selectedTarget =
    targets.find(({ key }) => key === targetKey) ??
    findDefaultTarget(targets, quickPaymentSchema.shape.amountCents.safeParse(amount).data);
  const { dueCents, creditCents } = selectedTarget ?? {};
  const prefillAmount = useCallback(
    (cents) => {
      const value = getValues("amountCents");
      if (value === "" || typeof value === "number") setValue("amountCents", cents || "");
    },
    [getValues, setValue],
  );
  useEffect(() => prefillAmount(dueCents), [dueCents, prefillAmount]);

  const selectJob = (job) => {
    setValue("jobId", job?.id ?? null);
    setValue("targetKey", null);
    if (job) setValue("clientId", job.clientId);
  };
  const renderTarget = (target) => (
    <RadioRow
      key={target.key}
      isSelected={target === selectedTarget}
      {...describeTarget(target, Boolean(jobId), today)}
      value={
        ["sale", "advance"].includes(target.key) ? null : (
          <RowAmount amountCents={target.dueCents} />
        )
      }
      onPress={() => setValue("targetKey", target.key)}
    />
  );

  return (
    <>
      <FieldRow>
        <ClientField
          control={control}
          name="clientId"
          emptyLabel={WALK_IN_NAME}
          onSelect={() => selectJob(null)}
        />
        <JobField control={control} name="jobId" hasClientName={false} onSelect={selectJob} />
      </FieldRow>
      {clientId ? (
        <Field
          label="For"
          hint={creditCents > 0 ? `Their credit covers ${formatAmount(creditCents)}.` : null}
        >
          <View role="radiogroup" aria-label="For">
            {targets.slice(0, -1).slice(0, MAX_INVOICE_ROW_COUNT).map(renderTarget)}
            {jobId ? null : <UnbilledJobRows clientId={clientId} onSelect={selectJob} />}
            {targets.slice(-1).map(renderTarget)}
          </View>
        </Field>
      ) : null}
      {!jobId && !dueCents && !creditCents && (
        <SaleDescriptionField form={form} onSelectSale={prefillAmount} />
      )}
    </>
  );
};

export default PayerFields;
