import { EmptyState, useAction } from "../../../components/index.js";
import missingTripApi from "../api/missingTripApi.js";

const CommuteQuestion = () => {
  const { run } = useAction(missingTripApi.updateSettings);
  return (
    <EmptyState
      icon="home-outline"
      title="Are your first and last drives commuting?"
      message="From your place of business, such as a shop or a qualifying home office, they usually count as business. From a home that isn't one, they're commuting."
      actions={[
        { label: "No, log them", onPress: () => run({ commutePolicy: "include" }) },
        { label: "Yes, leave them out", onPress: () => run({ commutePolicy: "exclude" }) },
      ]}
    />
  );
};

export default CommuteQuestion;
