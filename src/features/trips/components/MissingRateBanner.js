import { Banner } from "../../../components/index.js";
import { showMileageRateSheet } from "./MileageRateSheet.js";

const MissingRateBanner = ({ year }) => (
  <Banner
    tone="warning"
    icon="alert-circle"
    title={`No rate for ${year} yet`}
    message="Trips get their value once you enter it."
    action={{ label: "Enter rate", onPress: () => showMileageRateSheet({ year }) }}
  />
);

export default MissingRateBanner;
