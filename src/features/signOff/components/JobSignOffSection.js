import { useNavigation } from "@react-navigation/native";
import {
  Banner,
  confirmAction,
  ListRow,
  RowGroup,
  Section,
  useAction,
} from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { SignatureCard } from "../../signatures/index.js";
import signOffApi from "../api/signOffApi.js";
import useSignOff from "../hooks/useSignOff.js";

const JobSignOffSection = ({ job }) => {
  const navigation = useNavigation();
  const isCompleted = job.status === "completed";
  // Loaded before completion, so that the section does not shift the checklist a moment later.
  const { data: signOff } = useSignOff(job.id);
  const openSignaturePad = () => navigation.navigate(ROUTES.JOB_SIGN_OFF, { jobId: job.id });

  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmAction({
      title: "Remove this sign-off?",
      message: `The signature of ${signOff.signerName} will be deleted for good.`,
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) await signOffApi.deleteSignOff(services, job.id);
  });

  if (!isCompleted || signOff === undefined) return null;
  if (signOff === null) {
    return (
      <Section title="Client sign-off">
        <RowGroup>
          <ListRow
            icon="create"
            title="Get client sign-off"
            subtitle="Optional. It prints on the report."
            onPress={openSignaturePad}
          />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title="Client sign-off" action={{ label: "Remove", onPress: deleteAction.run }}>
      {signOff.signedAt < job.completedAt ? (
        <Banner
          tone="warning"
          message="Signed before the job was reopened."
          action={{ label: "Sign again", onPress: openSignaturePad }}
        />
      ) : null}
      <SignatureCard record={signOff} />
    </Section>
  );
};

export default JobSignOffSection;
