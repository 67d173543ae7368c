import { useState } from "react";
import { useController } from "react-hook-form";
import { PickerButton } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import useJob from "../hooks/useJob.js";
import { formatJobTitle } from "../lib/jobText.js";
import JobPickerSheet from "./JobPickerSheet.js";

/** Its form value is a job id or null. `onSelect` gets the row, with `clientName`, or null. */
const JobField = ({ control, name, hasClientName = true, onSelect, ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const { data: selectedJob } = useJob(field.value);
  const [isOpen, setIsOpen] = useState(false);

  const selectJob = (job) => {
    setIsOpen(false);
    field.onChange(job?.id ?? null);
    onSelect?.(job);
  };

  return (
    <>
      <PickerButton
        label="Job"
        icon="briefcase-outline"
        placeholder="No job"
        valueText={
          selectedJob
            ? joinDetails(formatJobTitle(selectedJob), hasClientName && selectedJob.client.name)
            : null
        }
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      {isOpen ? (
        <JobPickerSheet
          selectedJobId={field.value || null}
          onSelect={selectJob}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

export default JobField;
