import { useEffect, useState } from "react";
import { Banner, openOverlay, Sheet } from "../../../components/index.js";
import { UPGRADE_REASONS } from "../constants.js";
import useIsPro from "../hooks/useIsPro.js";
import PlanLinks from "./PlanLinks.js";
import PlanOptions from "./PlanOptions.js";
import ProBenefits from "./ProBenefits.js";
import PurchaseButtons from "./PurchaseButtons.js";

const UpgradeSheet = ({ message, onClose }) => {
  const [plan, setPlan] = useState("yearly");
  const isPro = useIsPro();
  // A purchase can also complete after its dialog was cancelled, or when the store approves it.
  useEffect(() => {
    if (isPro) onClose(true);
  }, [isPro, onClose]);

  return (
    <Sheet
      title="Upgrade to Pro"
      icon="sparkles"
      footer={<PurchaseButtons plan={plan} />}
      onClose={() => onClose(false)}
    >
      <Banner tone="warning" icon="lock-closed" message={message} />
      <ProBenefits />
      <PlanOptions value={plan} onChange={setPlan} />
      <PlanLinks />
    </Sheet>
  );
};

/** `reason` is a key of UPGRADE_REASONS. Resolves to whether the user became Pro. */
const showUpgradeSheet = (reason, message = UPGRADE_REASONS[reason]) =>
  openOverlay((close) => <UpgradeSheet message={message} onClose={close} />);

export default showUpgradeSheet;
