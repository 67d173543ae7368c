import { useState } from "react";
import { View } from "react-native";
import {
  AppText,
  Icon,
  ListRow,
  QueryBoundary,
  SearchField,
  Sheet,
} from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import jobApi from "../api/jobApi.js";

const MAX_OPTION_COUNT = 40;

const JobPickerSheet = ({ selectedJobId, onSelect, onClose }) => {
  const today = useToday();
  const [query, setQuery] = useState("");
  const jobsQuery = useDatabaseQuery(
    ["jobOptions", query],
    (services) => jobApi.listNearestJobs(services, { query, limit: MAX_OPTION_COUNT }),
    { keepsPreviousData: true },
  );

  const renderOption = (job) => {
    const isSelected = (job?.id ?? null) === selectedJobId;
    return (
      <ListRow
        key={job?.id ?? "none"}
        role="radio"
        aria-checked={isSelected}
        title={job?.title ?? "No job"}
        subtitle={job ? joinDetails(formatRelativeDate(job.startAt, today), job.clientName) : null}
        trailing={isSelected ? <Icon name="checkmark" color="primaryText" /> : null}
        onPress={() => onSelect(job)}
      />
    );
  };

  return (
    <Sheet
      title="Job"
      isFullHeight
      toolbar={<SearchField label="Search jobs" onChangeText={setQuery} />}
      onClose={onClose}
    >
      <QueryBoundary query={jobsQuery} isInline>
        {(jobs) => (
          <>
            <View role="radiogroup" aria-label="Job">
              {[null, ...jobs].map(renderOption)}
            </View>
            {jobs.length === 0 && (
              <AppText color="textMuted" isCentered>
                {query.trim() ? "No job matches that search." : "You have no jobs yet."}
              </AppText>
            )}
            {jobs.length === MAX_OPTION_COUNT && (
              <AppText variant="secondary" color="textMuted" isCentered>
                Search by title, client or address to find other jobs.
              </AppText>
            )}
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
};

export default JobPickerSheet;
