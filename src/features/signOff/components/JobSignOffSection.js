import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import {
  Banner,
  confirmAction,
  ListRow,
  RowGroup,
  Section,
  TextButton,
  useAction,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { useProfile } from "../../profile/index.js";
import { SignatureCard } from "../../signatures/index.js";
import signOffApi from "../api/signOffApi.js";
import { SIGN_OFF_STAGES, SIGNABLE_STAGES } from "../constants.js";
import { useSignOffs } from "../hooks/useSignOffs.js";
import { describeChanges, isSignOffShown } from "../lib/signedContent.js";
import WaiverSheet from "./WaiverSheet.js";

const WaiverButton = () => {
  const { waiverText } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton
        label={waiverText ? "Edit your waiver" : "Add your waiver"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <WaiverSheet waiverText={waiverText} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
};

/** The job's signature of `stage`, or one row that asks for it while it can be given. */
const JobSignOffSection = ({ job, stage }) => {
  const navigation = useNavigation();
  const { heading, prompt } = SIGN_OFF_STAGES[stage];
  const { data: signOffs } = useSignOffs(job.id);
  const signOff = signOffs?.[stage];
  const canSign = SIGNABLE_STAGES[job.status] === stage;
  const openSignaturePad = () => navigation.navigate(ROUTES.JOB_SIGN_OFF, { jobId: job.id, stage });

  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmAction({
      title: "Remove this signature?",
      message: `The signature of ${signOff.signerName} will be deleted for good.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await signOffApi.deleteSignOff(services, job.id, stage);
  });

  if (!isSignOffShown(signOff, job)) {
    return signOffs && canSign ? (
      <RowGroup>
        <ListRow
          icon="create"
          title={prompt}
          subtitle="Optional. It prints on the report."
          onPress={openSignaturePad}
        />
        {stage === "before" && <WaiverButton />}
      </RowGroup>
    ) : null;
  }
  // While it can be signed again, the job's footer has this notice.
  const changesText = !canSign && describeChanges(signOff);
  return (
    <Section title={heading} action={{ label: "Remove", onPress: deleteAction.run }}>
      {changesText ? <Banner tone="warning" icon="warning" message={changesText} /> : null}
      <SignatureCard record={signOff} />
    </Section>
  );
};

export default memo(JobSignOffSection);
