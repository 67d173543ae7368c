import {
  FormSheet,
  openOverlay,
  showPermissionDialog,
  SwitchField,
  TextField,
  useValidatedForm,
} from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import taxExportApi from "../api/taxExportApi.js";
import { setAsideSchema } from "../lib/setAsideSchema.js";

const SetAsideSheet = ({ onClose }) => {
  const profile = useProfile();
  const { setAsidePct, isTaxReminderEnabled } = profile;
  const form = useValidatedForm({
    schema: setAsideSchema,
    defaultValues: { setAsidePct, isTaxReminderEnabled },
    onSubmit: async (services, values) => {
      const { isPermissionMissing } = await taxExportApi.updateSetAside(services, values);
      onClose();
      if (!isPermissionMissing) return;
      await showPermissionDialog(services, {
        title: "Notifications are off",
        message: "Tax reminders can't appear until you allow notifications for Doneslip.",
      });
    },
  });

  return (
    <FormSheet form={form} icon="wallet" title="Set aside for tax" onClose={onClose}>
      <TextField
        control={form.control}
        name="setAsidePct"
        label="Share of profit"
        type="decimal"
        suffix="%"
        hint="Doneslip doesn't work out your income tax. Ask your preparer what share fits you."
      />
      <SwitchField
        control={form.control}
        name="isTaxReminderEnabled"
        label="Remind me"
        hint={
          getTaxRegion(profile).usesIrsRules
            ? "A week before each due date, and on the day"
            : "When each quarter ends"
        }
      />
    </FormSheet>
  );
};

export const showSetAsideSheet = () => openOverlay((close) => <SetAsideSheet onClose={close} />);
