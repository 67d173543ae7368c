import { EmptyState, useAction } from "../../../components/index.js";
import missingTripApi from "../api/missingTripApi.js";

const CommuteQuestion = () => {
  const { run } = useAction(missingTripApi.updateSettings);
  return (
    <EmptyState
      icon="home-outline"
      title="Are your first and last drives commuting?"
      message="They usually count as business when your day starts at your shop or home office, and as commuting when it doesn't."
      actions={[
        { label: "No, log them", onPress: () => run({ commutePolicy: "include" }) },
        { label: "Yes, leave them out", onPress: () => run({ commutePolicy: "exclude" }) },
      ]}
    />
  );
};

export default CommuteQuestion;
