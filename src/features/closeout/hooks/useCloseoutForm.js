import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { showDialog, showToast, useAction, useValidatedForm } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { shareDocument } from "../../documents/index.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";
import { saveWithOverpaymentChoice } from "../../invoices/index.js";
import { COMMUTE_QUESTION } from "../../missingTrips/index.js";
import { useProfile } from "../../profile/index.js";
import closeoutApi from "../api/closeoutApi.js";
import closeoutSchema from "../lib/closeoutSchema.js";
import { listDocumentRequests, planCloseout } from "../lib/planCloseout.js";

const DEFAULT_VALUES = {
  priceCents: null,
  checks: {},
  method: null,
  amountCents: "",
  feeCents: 0,
  distances: { drive: "", driveBack: "" },
  rebookInterval: null,
};

const describeResult = ({ method }, plan) => {
  if (!plan.send) return "Job completed";
  return method && plan.dueCents > 0 ? "Invoice and payment saved" : "Invoice saved";
};

/** Returns the sheet's `form` with `setChecked(keys, isChecked)`, the `plan` of its values, and `editAction`. */
const useCloseoutForm = (closeout, onClose) => {
  const navigation = useNavigation();
  const profile = useProfile();
  const jobId = closeout.job.id;

  const saveAndShare = async (services, values) => {
    const savedPlan = planCloseout(closeout, values);
    const legs = savedPlan.legRows.filter(({ isChecked }) => isChecked).flatMap((row) => row.legs);
    const input = { ...values, dueCents: savedPlan.dueCents };
    if (
      !(profile.commutePolicy ?? input.commutePolicy) &&
      legs.some(({ isCommute }) => isCommute)
    ) {
      input.commutePolicy = await showDialog(COMMUTE_QUESTION);
      if (!input.commutePolicy) return;
      form.setValue("commutePolicy", input.commutePolicy);
    }
    const dates = [
      ...legs.map(({ date }) => date),
      ...savedPlan.invoices.map(({ draftIssueDate }) => draftIssueDate),
    ];
    if (!(await confirmExportedYearChange(services, dates))) return;

    await saveWithOverpaymentChoice(input, async (answeredInput) => {
      const invoiceIds = await closeoutApi.saveCloseout(services, jobId, answeredInput);
      onClose();
      showToast(describeResult(values, savedPlan));
      for (const request of listDocumentRequests(savedPlan, jobId, invoiceIds)) {
        if (!(await shareDocument(services, request))) break;
      }
    });
  };

  const form = useValidatedForm({
    schema: closeoutSchema,
    defaultValues: DEFAULT_VALUES,
    onSubmit: saveAndShare,
  });
  const [price, checks, rebookInterval] = useWatch({
    control: form.control,
    name: ["priceCents", "checks", "rebookInterval"],
  });
  const priceCents = closeoutSchema.shape.priceCents.safeParse(price).data;
  const plan = planCloseout(closeout, { priceCents, checks, rebookInterval });

  const setChecked = (keys, isChecked) =>
    form.setValue("checks", {
      ...checks,
      ...Object.fromEntries(keys.map((key) => [key, isChecked])),
    });
  const editAction = useAction(async (services) => {
    if (plan.isLocked) {
      navigation.navigate(ROUTES.INVOICE_EDITOR, { jobId });
      return;
    }
    const invoiceIds = await closeoutApi.draftBill(services, jobId, {
      priceCents,
      checks,
      dueCents: plan.dueCents,
    });
    setChecked(invoiceIds, true);
    navigation.navigate(ROUTES.INVOICE_EDITOR, { invoiceId: invoiceIds.at(-1) });
  });

  return { form: { ...form, setChecked }, plan, editAction };
};

export default useCloseoutForm;
