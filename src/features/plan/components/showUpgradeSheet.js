import { useState } from "react";
import { Banner, openOverlay, Sheet } from "../../../components/index.js";
import { UPGRADE_REASONS } from "../constants.js";
import PlanOptions from "./PlanOptions.js";
import ProBenefits from "./ProBenefits.js";
import PurchaseButtons from "./PurchaseButtons.js";

const UpgradeSheet = ({ reason, onClose }) => {
  const [plan, setPlan] = useState("yearly");
  return (
    <Sheet
      title="Upgrade to Pro"
      icon="sparkles"
      footer={<PurchaseButtons plan={plan} onUpgraded={() => onClose(true)} />}
      onClose={() => onClose(false)}
    >
      <Banner tone="warning" icon="lock-closed" message={UPGRADE_REASONS[reason]} />
      <ProBenefits />
      <PlanOptions value={plan} onChange={setPlan} />
    </Sheet>
  );
};

/** `reason` is a key of UPGRADE_REASONS. Resolves to whether the user became Pro. */
const showUpgradeSheet = (reason) =>
  openOverlay((close) => <UpgradeSheet reason={reason} onClose={close} />);

export default showUpgradeSheet;
