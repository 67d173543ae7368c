import { RowGroup, Section, SwitchRow, useAction } from "../../../components/index.js";
import { useProfile } from "../../profile/index.js";
import missingTripApi from "../api/missingTripApi.js";

const MissingTripSettings = () => {
  const { isMissingTripCheckEnabled, commutePolicy } = useProfile();
  const { run } = useAction(missingTripApi.updateSettings);
  return (
    <Section title="Forgotten trips">
      <RowGroup>
        <SwitchRow
          title="Trip reminders"
          subtitle="List jobs with no trip, and offer to record a drive with Directions"
          value={isMissingTripCheckEnabled}
          onChange={(isEnabled) => run({ isMissingTripCheckEnabled: isEnabled })}
        />
        {isMissingTripCheckEnabled ? (
          <SwitchRow
            title="First and last drives are commuting"
            subtitle="They're left out of a rebuilt day"
            value={commutePolicy === "exclude"}
            onChange={(isExcluded) => run({ commutePolicy: isExcluded ? "exclude" : "include" })}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
};

export default MissingTripSettings;
