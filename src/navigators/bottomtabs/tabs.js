import ROUTES from "../../routes/routeNames.js";

const TABS = {
  [ROUTES.TODAY]: {
    label: "Today",
    icon: "sunny",
    getComponent: () => require("../../app/today/TodayScreen.js").default,
  },
  [ROUTES.SCHEDULE]: {
    label: "Schedule",
    icon: "calendar",
    getComponent: () => require("../../app/schedule/ScheduleScreen.js").default,
  },
  [ROUTES.MONEY]: {
    label: "Money",
    icon: "wallet",
    getComponent: () => require("../../app/money/MoneyScreen.js").default,
  },
  [ROUTES.INSIGHTS]: {
    label: "Insights",
    icon: "stats-chart",
    getComponent: () => require("../../app/insights/InsightsScreen.js").default,
  },
  [ROUTES.MORE]: {
    label: "More",
    icon: "grid",
    getComponent: () => require("../../app/more/MoreScreen.js").default,
  },
};

export default TABS;
