import { useRef } from "react";
import { Keyboard } from "react-native";
import {
  ChoiceField,
  confirmDeletion,
  DeleteButton,
  FormSheet,
  TextField,
  useAction,
  useValidatedForm,
} from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { PhotoStrip } from "../../photos/index.js";
import problemApi from "../api/problemApi.js";
import { PROBLEM_KINDS } from "../constants.js";
import { problemSchema } from "../lib/problemSchema.js";

const KIND_OPTIONS = Object.entries(PROBLEM_KINDS).map(([value, { label }]) => ({ value, label }));

/** Updates `problem`, or creates it when it has no `id`. */
const ProblemSheet = ({ jobId, problem: { id, kind = "damage", note, photos = [] }, onClose }) => {
  const { openCamera, openPhoto } = useRecordNavigation();
  const onSavedRef = useRef(null);
  const form = useValidatedForm({
    schema: problemSchema,
    defaultValues: { kind, note: note ?? "" },
    onSubmit: async (services, values) => {
      if (id) await problemApi.updateProblem(services, id, values);
      const problemId = id ?? (await problemApi.createProblem(services, jobId, values));
      Keyboard.dismiss();
      onClose();
      onSavedRef.current?.(problemId);
    },
  });
  // The camera and the viewer are screens, which the sheet would cover, so it saves and closes.
  const submitAndRun = async (onSaved) => {
    onSavedRef.current = onSaved;
    await form.submit();
    onSavedRef.current = null;
  };
  const photoAction = useAction((services, photo) =>
    submitAndRun((problemId) =>
      photo ? openPhoto(jobId, photo.id) : openCamera({ jobId, problemId, role: "extra" }),
    ),
  );
  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Delete this problem${photos.length > 0 ? ` and its ${formatCount(photos.length, "photo")}` : ""}?`,
      message: "This can't be undone.",
    });
    if (!isConfirmed) return;
    await problemApi.deleteProblem(services, id);
    onClose();
  });

  return (
    <FormSheet
      form={form}
      icon="warning"
      title={id ? "Edit problem" : "Report a problem"}
      subtitle="It comes first in the report"
      submitLabel="Save problem"
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
        columnCount={2}
      />
      <TextField
        control={form.control}
        name="note"
        label="What you found"
        placeholder="Crack by the garage"
        type="multiline"
      />
      <PhotoStrip
        photos={photos}
        action={{ label: "Take photos", icon: "camera", onPress: photoAction.run }}
        onPressPhoto={photoAction.run}
      />
      {id ? <DeleteButton label="Delete problem" onPress={deleteAction.run} /> : null}
    </FormSheet>
  );
};

export default ProblemSheet;
