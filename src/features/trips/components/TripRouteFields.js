import { useWatch } from "react-hook-form";
import { CARD_PADDING } from "../../../assets/theme/index.js";
import { Card, FilterChips, TextField } from "../../../components/index.js";
import { JobField, useJob } from "../../jobs/index.js";
import { SUPPLIES_PURPOSE } from "../constants.js";
import useRecentSuppliers from "../hooks/useRecentSuppliers.js";
import useTripSuggestions from "../hooks/useTripSuggestions.js";
import { applyJobChange, applySuggestion, buildJobTripValues } from "../lib/tripDefaults.js";

const SupplierChips = ({ control, onSelect }) => {
  const [origin, destination] = useWatch({ control, name: ["origin", "destination"] });
  const suppliers = (useRecentSuppliers().data ?? []).filter((supplier) => supplier !== origin);
  if (suppliers.length === 0) return null;
  return (
    <FilterChips
      label="Recent suppliers"
      inset={CARD_PADDING}
      options={suppliers.map((supplier) => ({ value: supplier, label: supplier }))}
      value={destination}
      onChange={onSelect}
    />
  );
};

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
      {purpose === SUPPLIES_PURPOSE && (
        <SupplierChips control={control} onSelect={(destination) => setFields({ destination })} />
      )}
    </Card>
  );
};

export default TripRouteFields;
