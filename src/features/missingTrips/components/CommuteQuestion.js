import { EmptyState, useAction } from "../../../components/index.js";
import missingTripApi from "../api/missingTripApi.js";

/** The props of showDialog. A choice's value is a `commutePolicy`. */
export const COMMUTE_QUESTION = {
  title: "Are your first and last drives commuting?",
  message:
    "They usually count as business when your day starts at your shop or home office, and as commuting when it doesn't.",
  choices: [
    { value: "include", label: "No, log them" },
    { value: "exclude", label: "Yes, leave them out", variant: "tinted" },
  ],
};

const CommuteQuestion = () => {
  const { run } = useAction(missingTripApi.updateSettings);
  return (
    <EmptyState
      icon="home-outline"
      title={COMMUTE_QUESTION.title}
      message={COMMUTE_QUESTION.message}
      actions={COMMUTE_QUESTION.choices.map(({ value, label }) => ({
        label,
        onPress: () => run({ commutePolicy: value }),
      }))}
    />
  );
};

export default CommuteQuestion;
