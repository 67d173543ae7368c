import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import {
  AmountField,
  AmountRow,
  Banner,
  Card,
  DateField,
  FormScreen,
  showDialog,
  showToast,
  SwitchField,
  TextField,
  useCurrency,
  useValidatedForm,
} from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { confirmRecordDate, useDeleteAction } from "../../monthlyList/index.js";
import { describeBilledSource } from "../../pricing/lib/describeLine.js";
import expenseApi from "../api/expenseApi.js";
import { COMMON_CATEGORIES, EXPENSE_CATEGORIES } from "../constants.js";
import { useIsCovered } from "../hooks/useExpenses.js";
import { computeDeduction } from "../lib/computeDeduction.js";
import { expenseSchema } from "../lib/expenseSchema.js";
import { advanceMonthlyDates, buildMonthlyRecurrence } from "../lib/monthlyDates.js";
import CategoryField from "./CategoryField.js";
import ExpenseJobFields from "./ExpenseJobFields.js";
import ReceiptField from "./ReceiptField.js";
import RecentVendorChips from "./RecentVendorChips.js";

const deductionSchema = expenseSchema.pick({
  amountCents: true,
  category: true,
  deductiblePct: true,
});

const getDefaultPct = (category) => EXPENSE_CATEGORIES[category].defaultDeductiblePct;

const DeductionSummary = ({ control }) => {
  const values = useWatch({ control });
  const { data } = deductionSchema.safeParse(values);
  if (useIsCovered(values.category, values.date)) {
    return <AmountRow label="Not deductible beside mileage" amountCents={0} />;
  }
  const amountCents = data ? computeDeduction(data).deductibleCents : 0;
  return <AmountRow label="Deductible amount" amountCents={amountCents} />;
};

/** Resolves to the dates up to `today` that a recurrence from `date` adds; null to cancel. */
const chooseBackfillDates = async (date, today) => {
  const { dueDates } = advanceMonthlyDates(buildMonthlyRecurrence(date), today);
  if (dueDates.length === 0) return [];
  return showDialog({
    title: "Add the months since then?",
    message: `It would have repeated from ${formatShortDate(dueDates[0], today)} on. Leave them out if you already entered them.`,
    choices: [
      { value: dueDates, label: `Add ${formatCount(dueDates.length, "more expense")}` },
      { value: [], label: "Only from now on", variant: "secondary" },
    ],
  });
};

/** The screen that edits `expense`, or creates it when it has no `id`. `draft` holds unsaved values. */
const ExpenseForm = ({ expense, draft }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { formatAmount } = useCurrency();
  const {
    id,
    amountCents = "",
    category = COMMON_CATEGORIES[0],
    receipts = [],
    nextDate,
  } = expense;
  const form = useValidatedForm({
    schema: expenseSchema,
    defaultValues: {
      amountCents,
      category,
      date: expense.date ?? today,
      vendor: expense.vendor ?? "",
      deductiblePct: expense.deductiblePct ?? getDefaultPct(category),
      jobId: expense.jobId ?? null,
      markupPct: (expense.jobId && expense.markupPct) ?? null,
      description: expense.description ?? "",
      receipts,
      isMonthly: Boolean(nextDate),
    },
    onSubmit: async (services, values) => {
      const backfillDates =
        values.isMonthly && !nextDate ? await chooseBackfillDates(values.date, today) : [];
      if (!backfillDates) return;
      if (!(await confirmRecordDate(services, values.date, [expense.date, ...backfillDates])))
        return;
      const input = { ...values, shouldBackfill: backfillDates.length > 0 };
      if (id) await expenseApi.updateExpense(services, id, input);
      else await expenseApi.createExpense(services, input);
      showToast("Expense saved");
      navigation.goBack();
    },
  });
  const { control, reset } = form;

  // Not as default values, because leaving the form must still ask first.
  useEffect(() => {
    if (draft) reset(draft, { keepDefaultValues: true });
  }, [draft, reset]);

  const billedNotice = describeBilledSource(expense);
  const deleteAction = useDeleteAction(form, {
    title: "Delete this expense?",
    message:
      `The ${formatAmount(amountCents)} expense${receipts.length > 0 ? " and its receipt" : ""} will be removed.${nextDate ? " The other months stay." : ""} ${billedNotice}`.trim(),
    date: expense.date,
    deleteRecord: (services) => expenseApi.deleteExpense(services, id),
    toastMessage: "Expense deleted",
  });

  // A percentage that the user chose persists across a change of category.
  const applyDefaultPct = (nextCategory, previousCategory) => {
    if (Number(form.getValues("deductiblePct")) !== getDefaultPct(previousCategory)) return;
    form.setValue("deductiblePct", getDefaultPct(nextCategory));
  };

  return (
    <FormScreen
      form={form}
      title={id ? "Edit expense" : "New expense"}
      actions={[
        id && { icon: "trash-outline", label: "Delete expense", onPress: deleteAction.run },
      ]}
      submitLabel="Save expense"
      summary={<DeductionSummary control={control} />}
    >
      {billedNotice ? <Banner tone="warning" message={billedNotice} /> : null}
      <Card gap={12}>
        <AmountField
          control={control}
          name="amountCents"
          label="Amount"
          variant="title"
          autoFocus={!id}
        />
        <TextField
          control={control}
          name="vendor"
          label="Vendor"
          type="name"
          placeholder="Optional"
        />
        {id ? null : <RecentVendorChips form={form} />}
        <CategoryField control={control} name="category" onSelect={applyDefaultPct} />
        <ReceiptField form={form} expenseId={id} />
      </Card>
      <Card gap={12}>
        <DateField control={control} name="date" label="Date" />
        {expense.paymentId ? null : (
          <SwitchField
            control={control}
            name="isMonthly"
            label="Repeat every month"
            hint={
              nextDate
                ? `Next on ${formatShortDate(nextDate, today)}, as a copy of the latest`
                : null
            }
          />
        )}
        <ExpenseJobFields form={form} isBillable={!expense.paymentId} />
        <TextField
          control={control}
          name="deductiblePct"
          label="Deductible"
          type="integer"
          suffix="%"
          hint="Lower it when part of the cost was personal."
        />
      </Card>
    </FormScreen>
  );
};

export default ExpenseForm;
