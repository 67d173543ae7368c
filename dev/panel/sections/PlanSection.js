import { PAID_PLANS } from "../../../src/features/plan/constants.js";
import { STORE_MODES, STOREFRONT_PRICES } from "../../fakes/createFakeBilling.js";
import PanelSelect from "../PanelSelect.js";

const PlanSection = ({ deviceServices: { billing, appState } }) => (
  <fieldset>
    <legend>App store</legend>
    <PanelSelect
      label="Purchased plan"
      options={["free", ...Object.keys(PAID_PLANS)]}
      value={billing.getPlan()}
      onChange={(plan) => {
        billing.setPlan(plan);
        appState.setState("active");
      }}
    />
    <PanelSelect
      label="Store"
      options={STORE_MODES}
      value={billing.getMode()}
      onChange={billing.setMode}
    />
    <PanelSelect
      label="Store country"
      options={Object.keys(STOREFRONT_PRICES)}
      value={billing.getStorefront()}
      onChange={billing.setStorefront}
    />
  </fieldset>
);

export default PlanSection;
