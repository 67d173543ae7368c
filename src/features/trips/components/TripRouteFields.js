import { useWatch } from "react-hook-form";
import { CARD_PADDING } from "../../../assets/theme/index.js";
import { Card, FilterChips, TextField } from "../../../components/index.js";
import { JobField, useJob } from "../../jobs/index.js";
import useTripSuggestions from "../hooks/useTripSuggestions.js";
import { applyJobChange, applySuggestion, buildJobTripValues } from "../lib/tripDefaults.js";

/** A trip's job, purpose and endpoints. `setFields(values)` changes fields of the form. */
const TripRouteFields = ({ form: { control, getValues }, setFields }) => {
  const [date, purpose, jobId] = useWatch({ control, name: ["date", "purpose", "jobId"] });
  const { data: job } = useJob(jobId);
  const { data: suggestions = [] } = useTripSuggestions(date);
  const jobValues = job ? buildJobTripValues({ ...job, clientName: job.client.name }) : undefined;
  const suggestionIndex = suggestions.findIndex(
    ({ values }) => values.purpose === purpose && (values.jobId ?? jobId) === jobId,
  );

  const selectJob = (nextJob) =>
    nextJob && setFields(applyJobChange(getValues(), buildJobTripValues(nextJob), jobValues));
  const selectSuggestion = (index) =>
    setFields(applySuggestion(getValues(), suggestions[index], { suggestions, jobValues }));

  return (
    <Card gap={12}>
      <JobField control={control} name="jobId" onSelect={selectJob} />
      <TextField control={control} name="purpose" label="Purpose" placeholder="What it was for" />
      {purpose && suggestionIndex === -1 ? null : (
        <FilterChips
          label="Likely purposes"
          inset={CARD_PADDING}
          options={suggestions.map(({ label }, index) => ({ value: index, label }))}
          value={suggestionIndex}
          onChange={selectSuggestion}
        />
      )}
      <TextField
        control={control}
        name="origin"
        label="From"
        type="name"
        placeholder="Where you started"
      />
      <TextField
        control={control}
        name="destination"
        label="To"
        type="name"
        placeholder="Where you went"
      />
    </Card>
  );
};

export default TripRouteFields;
