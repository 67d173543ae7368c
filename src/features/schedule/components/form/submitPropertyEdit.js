import { showDialog } from "../../../../components/index.js";
import { formatCount } from "../../../../helpers/text.js";
import { propertyApi } from "../../../properties/index.js";
import propertyLifecycleApi from "../../api/propertyLifecycleApi.js";

/** Asks whether a new usual job applies to upcoming jobs, then saves. Resolves to false when cancelled. */
const submitPropertyEdit = async (services, id, values) => {
  const jobCount = await propertyLifecycleApi.countOutdatedJobs(services, id, values);
  const updatesJobs =
    jobCount > 0 &&
    (await showDialog({
      title: `Change ${formatCount(jobCount, "upcoming visit")} too?`,
      message:
        "Only what you changed in the usual job applies, and a visit keeps a price or time of its own. Repeating, started and invoiced visits stay as they are.",
      choices: [
        { value: true, label: "Change upcoming visits" },
        { value: false, label: "Only new visits", variant: "tinted" },
      ],
    }));
  if (updatesJobs === null) return false;
  if (updatesJobs) await propertyLifecycleApi.updatePropertyAndJobs(services, id, values);
  else await propertyApi.updateProperty(services, id, values);
  return true;
};

export default submitPropertyEdit;
