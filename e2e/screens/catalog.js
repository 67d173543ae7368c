import backupScenarios from "./backupScenarios.js";
import accountScenarios from "./accountScenarios.js";
import clientScenarios from "./clientScenarios.js";
import billingScenarios from "./billingScenarios.js";
import closeoutScenarios from "./closeoutScenarios.js";
import emptyScenarios from "./emptyScenarios.js";
import longTextScenarios from "./longTextScenarios.js";
import mileageScenarios from "./mileageScenarios.js";
import moneyScenarios from "./moneyScenarios.js";
import onSiteScenarios from "./onSiteScenarios.js";
import scheduleScenarios from "./scheduleScenarios.js";
import workScenarios from "./workScenarios.js";

/**
 * Every screen, sheet and main dialog. A scenario's `arrange(app)` launches the app and resolves to
 * record ids. Its `listStates(ids)` returns `{ [stateName]: [route, params, ...steps] }`, where a
 * step is the name of a button to tap or a function of the AppDriver.
 */
const SCENARIOS = {
  ...emptyScenarios,
  ...workScenarios,
  ...clientScenarios,
  ...onSiteScenarios,
  ...scheduleScenarios,
  ...moneyScenarios,
  ...accountScenarios,
  ...billingScenarios,
  ...closeoutScenarios,
  ...mileageScenarios,
  ...backupScenarios,
  ...longTextScenarios,
};

export default SCENARIOS;
