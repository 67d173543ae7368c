import { confirmAction } from "../../../components/index.js";
import describeUnevenBlur from "../lib/describeUnevenBlur.js";

/** Resolves to whether `pairs` may be shared. It asks when a pair has a blur in only one photo. */
const confirmUnevenBlur = async (pairs) => {
  const texts = describeUnevenBlur(pairs);
  return (
    !texts || confirmAction({ ...texts, confirmLabel: "Share anyway", cancelLabel: "Go back" })
  );
};

export default confirmUnevenBlur;
