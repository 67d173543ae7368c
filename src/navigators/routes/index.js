import clientRoutes from "./clientRoutes.js";
import dataRoutes from "./dataRoutes.js";
import documentRoutes from "./documentRoutes.js";
import estimateRoutes from "./estimateRoutes.js";
import expenseRoutes from "./expenseRoutes.js";
import insightRoutes from "./insightRoutes.js";
import invoiceRoutes from "./invoiceRoutes.js";
import jobRoutes from "./jobRoutes.js";
import photoRoutes from "./photoRoutes.js";
import profileRoutes from "./profileRoutes.js";
import scheduleRoutes from "./scheduleRoutes.js";
import tripRoutes from "./tripRoutes.js";

// Stack.Screen props by route name. getComponent loads a screen on first use.
const STACK_ROUTES = {
  ...clientRoutes,
  ...dataRoutes,
  ...documentRoutes,
  ...estimateRoutes,
  ...expenseRoutes,
  ...insightRoutes,
  ...invoiceRoutes,
  ...jobRoutes,
  ...photoRoutes,
  ...profileRoutes,
  ...scheduleRoutes,
  ...tripRoutes,
};

export default STACK_ROUTES;
