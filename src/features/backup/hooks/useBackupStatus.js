import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import backupApi from "../api/backupApi.js";

// The status changes without a database commit, so it is also read on each focus.
const useBackupStatus = () => {
  const { data: status, refetch } = useDatabaseQuery(["backupStatus"], backupApi.getBackupStatus);
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
  return { status, refreshStatus: refetch };
};

export default useBackupStatus;
