import { useState } from "react";
import { View } from "react-native";
import {
  AppText,
  QueryBoundary,
  RadioRow,
  SearchField,
  Sheet,
  TextButton,
} from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import useJobOptions from "../hooks/useJobOptions.js";
import { formatJobTitle } from "../lib/jobText.js";

const PAGE_SIZE = 15;
// As many as fit above the keyboard, because each keystroke renders them.
const FIRST_MATCH_COUNT = 4;

const createFilter = (query) => ({ query, limit: query ? FIRST_MATCH_COUNT : PAGE_SIZE });

const JobPickerSheet = ({ selectedJobId, onSelect, onClose }) => {
  const today = useToday();
  const [{ query, limit }, setFilter] = useState(createFilter(""));
  const jobsQuery = useJobOptions(query, limit);

  const renderOption = (job) => (
    <RadioRow
      key={job?.id ?? "none"}
      isSelected={(job?.id ?? null) === selectedJobId}
      title={job ? formatJobTitle(job) : "No job"}
      subtitle={job ? joinDetails(formatRelativeDate(job.startAt, today), job.clientName) : null}
      onPress={() => onSelect(job)}
    />
  );

  return (
    <Sheet
      title="Job"
      isFullHeight
      toolbar={
        <SearchField
          label="Search jobs"
          onChangeText={(text) => setFilter(createFilter(text.trim()))}
        />
      }
      onClose={onClose}
    >
      <QueryBoundary query={jobsQuery} isInline>
        {(jobs) => (
          <>
            <View role="radiogroup" aria-label="Job">
              {[null, ...jobs.slice(0, limit)].map(renderOption)}
            </View>
            {jobs.length === 0 && (
              <AppText color="textMuted" isCentered>
                {query ? "No job matches that search." : "You have no jobs yet."}
              </AppText>
            )}
            {jobs.length > limit && (
              <TextButton
                label="Show more"
                onPress={() => setFilter({ query, limit: limit + PAGE_SIZE })}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
};

export default JobPickerSheet;
