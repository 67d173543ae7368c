import { useEffect } from "react";
import { registerErrorHandler } from "../../../components/index.js";
import useReconciliation from "../../../database/hooks/useReconciliation.js";
import planApi from "../api/planApi.js";
import showUpgradeSheet from "../components/showUpgradeSheet.js";

const NO_TABLES = [];

/** Keeps the cached entitlement current, and opens the upgrade sheet for a rejected action. */
const usePlanSync = () => {
  useReconciliation(planApi.refreshEntitlement, NO_TABLES);
  useEffect(
    () =>
      registerErrorHandler("UPGRADE_REQUIRED", ({ details, userMessage }) =>
        showUpgradeSheet(details.reason, userMessage),
      ),
    [],
  );
};

export default usePlanSync;
