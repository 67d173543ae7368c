import clientRoutes from "./clientRoutes.js";
import documentRoutes from "./documentRoutes.js";
import estimateRoutes from "./estimateRoutes.js";
import expenseRoutes from "./expenseRoutes.js";
import insightRoutes from "./insightRoutes.js";
import invoiceRoutes from "./invoiceRoutes.js";
import jobRoutes from "./jobRoutes.js";
import moreRoutes from "./moreRoutes.js";
import photoRoutes from "./photoRoutes.js";
import scheduleRoutes from "./scheduleRoutes.js";
import searchRoutes from "./searchRoutes.js";
import signatureRoutes from "./signatureRoutes.js";
import tripRoutes from "./tripRoutes.js";

// Stack.Screen props by route name. getComponent loads a screen on first use.
const STACK_ROUTES = {
  ...clientRoutes,
  ...documentRoutes,
  ...estimateRoutes,
  ...expenseRoutes,
  ...insightRoutes,
  ...invoiceRoutes,
  ...jobRoutes,
  ...moreRoutes,
  ...photoRoutes,
  ...scheduleRoutes,
  ...searchRoutes,
  ...signatureRoutes,
  ...tripRoutes,
};

export default STACK_ROUTES;
