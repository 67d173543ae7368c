import { Banner } from "../../../components/index.js";
import { showUpgradeSheet } from "../../plan/index.js";

const SavedItemsUpgradeBanner = () => (
  <Banner
    tone="warning"
    icon="lock-closed"
    message="Your items are kept. Using or changing them needs Pro."
    action={{ label: "See Pro", onPress: () => showUpgradeSheet("savedItems") }}
  />
);

export default SavedItemsUpgradeBanner;
