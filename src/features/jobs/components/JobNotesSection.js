import { memo, useState } from "react";
import { Card, Field, Input, Section, useDiscardGuard } from "../../../components/index.js";
import useAutosavedNotes from "../hooks/useAutosavedNotes.js";

const describeSaveError = (error) =>
  `Not saved. ${error.userMessage ?? "Check that your phone has free space, then try again."}`;

const JobNotesSection = ({ jobId, notes }) => {
  const [isFocused, setIsFocused] = useState(false);
  const { text, error, saveText } = useAutosavedNotes(jobId, notes, isFocused);
  useDiscardGuard(Boolean(error), () => false);

  return (
    <Section
      title="Notes"
      action={error ? { label: "Try again", onPress: () => saveText(text) } : null}
    >
      <Card>
        <Field
          hint="Saved as you type, and printed on the report."
          errorMessage={error ? describeSaveError(error) : null}
        >
          <Input
            label="Notes"
            placeholder="What should the client know?"
            multiline
            value={text}
            isInvalid={Boolean(error)}
            onChangeText={saveText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </Field>
      </Card>
    </Section>
  );
};

export default memo(JobNotesSection);
