import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import backupApi from "../api/backupApi.js";
import { subscribeToBackupState } from "../api/backupState.js";

/** Undefined while it loads. */
const useBackupStatus = () => {
  const { data: status, refetch } = useDatabaseQuery(["backupStatus"], backupApi.getBackupStatus);
  // The status also changes without a database commit.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
      return subscribeToBackupState(() => refetch());
    }, [refetch]),
  );
  return status;
};

export default useBackupStatus;
