import { useState } from "react";
import { AppText, Button, QueryBoundary, Screen } from "../../components/index.js";
import { formatJobTitle, useJob } from "../../features/jobs/index.js";
import { SignatureScreen } from "../../features/signatures/index.js";
import { ProofReview, signOffApi, useDefaultSignerName } from "../../features/signOff/index.js";

const STAGE_PROPS = {
  before: {
    title: "Before we start",
    statement:
      "By signing, you confirm the condition that you were shown and accept any terms with it.",
    storeSignature: signOffApi.signBeforeWork,
  },
  after: {
    title: "Sign off the work",
    statement: "By signing, you confirm that this work is complete.",
    storeSignature: signOffApi.signOffJob,
  },
};

/** The client holds the phone: first what the signature covers, then the pad. */
const JobSignOffScreen = ({ route }) => {
  const { jobId, stage = "after" } = route.params;
  const { title, statement, storeSignature } = STAGE_PROPS[stage];
  const jobQuery = useJob(jobId);
  const signerQuery = useDefaultSignerName(jobId);
  const [isReviewed, setIsReviewed] = useState(false);

  if (!isReviewed) {
    return (
      <Screen
        title={title}
        backButton="close"
        footer={<Button label="Continue to sign" onPress={() => setIsReviewed(true)} />}
      >
        <ProofReview jobId={jobId} stage={stage} />
      </Screen>
    );
  }
  return (
    <QueryBoundary query={jobQuery} isPending={signerQuery.isPending} screenTitle={title}>
      {(job) => (
        <SignatureScreen
          title={title}
          statement={statement}
          defaultSignerName={signerQuery.data ?? ""}
          onSubmit={(services, signature) => storeSignature(services, jobId, signature)}
        >
          <AppText variant="subtitle" isCentered numberOfLines={2}>
            {formatJobTitle(job)}
          </AppText>
        </SignatureScreen>
      )}
    </QueryBoundary>
  );
};

export default JobSignOffScreen;
