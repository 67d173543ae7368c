import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { RADII, useTheme } from "../../../assets/theme/index.js";
import {
  AppText,
  confirmAction,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Section,
  TextButton,
  useAction,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { useProfile } from "../../profile/index.js";
import { SignatureCard } from "../../signatures/index.js";
import signOffApi from "../api/signOffApi.js";
import { SIGN_OFF_STAGES } from "../constants.js";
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

// One height in both states, because a tap on the checklist below it can switch them.
const ChangeStatus = ({ signOff, onSignAgain }) => {
  const changesText = describeChanges(signOff);
  const tone = changesText ? "warning" : "success";
  const { background, text } = useTheme().tones[tone];
  return (
    <Row style={[styles.status, { backgroundColor: background }]}>
      <Icon name={changesText ? "warning" : "shield-checkmark"} size={18} tone={tone} />
      <AppText variant="secondary" style={[styles.statusText, { color: text }]}>
        {changesText ?? "No change recorded since signing."}
      </AppText>
      {changesText && onSignAgain ? (
        <TextButton label="Sign again" color="text" onPress={onSignAgain} />
      ) : null}
    </Row>
  );
};

/** The job's signature of `stage`, or one row that asks for it while it can be given. */
const JobSignOffSection = ({ job, stage }) => {
  const navigation = useNavigation();
  const { heading, prompt, statuses } = SIGN_OFF_STAGES[stage];
  const { data: signOffs } = useSignOffs(job.id);
  const signOff = signOffs?.[stage];
  const canSign = statuses.includes(job.status);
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
  return (
    <Section title={heading} action={{ label: "Remove", onPress: deleteAction.run }}>
      <SignatureCard record={signOff}>
        <ChangeStatus signOff={signOff} onSignAgain={canSign ? openSignaturePad : null} />
      </SignatureCard>
    </Section>
  );
};

export default memo(JobSignOffSection);

const styles = StyleSheet.create({
  status: { minHeight: 56, paddingHorizontal: 12, borderRadius: RADII.field },
  statusText: { flex: 1 },
});
