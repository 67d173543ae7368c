import { useWatch } from "react-hook-form";
import { AmountRow, AppText, Card } from "../../../components/index.js";
import { PortionField, useFormTotals } from "../../pricing/index.js";
import { computeFormDepositCents } from "../lib/estimateSchema.js";

const DepositFields = ({ form }) => {
  const { control } = form;
  const [type, value] = useWatch({ control, name: ["depositType", "depositValue"] });
  const depositCents = computeFormDepositCents(useFormTotals(control).totalCents, type, value);

  return (
    <Card gap={12}>
      <PortionField form={form} label="Deposit" typeName="depositType" valueName="depositValue" />
      {depositCents > 0 ? (
        <AmountRow label="Due up front" amountCents={depositCents} />
      ) : (
        <AppText variant="secondary" color="textMuted">
          Optional. Ask for part of the total before you start.
        </AppText>
      )}
    </Card>
  );
};

export default DepositFields;
