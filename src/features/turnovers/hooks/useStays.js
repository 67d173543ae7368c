import { useMemo } from "react";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import turnoverApi from "../api/turnoverApi.js";
import { TURNOVER_FLAGS } from "../constants.js";

const findFlag = (stay) => Object.entries(TURNOVER_FLAGS).find(([field]) => stay[field])?.[1];

/** StatusPill props by the id of each flagged turnover's schedule entry. */
export const useTurnoverFlags = (fromDate, toDate) => {
  const { data: stays } = useDatabaseQuery(
    ["stays", fromDate, toDate],
    (services) => turnoverApi.listStays(services, fromDate, toDate),
    {
      keepsPreviousData: true,
    },
  );
  return useMemo(
    () => Object.fromEntries((stays ?? []).map((stay) => [stay.jobId ?? stay.id, findFlag(stay)])),
    [stays],
  );
};

export const useMissingStays = () =>
  useDatabaseQuery(["missingStays"], turnoverApi.listMissingStays);

export const useJobStay = ({ id, propertyId }) =>
  useDatabaseQuery(["jobStay", id], (services) => turnoverApi.getJobStay(services, id), {
    isEnabled: Boolean(propertyId),
  });
