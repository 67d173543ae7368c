import { useState } from "react";
import { AppText, Button, QueryBoundary, Screen } from "../../components/index.js";
import { formatJobTitle, useJob } from "../../features/jobs/index.js";
import { SignatureScreen } from "../../features/signatures/index.js";
import {
  hasShownContent,
  ProofReview,
  signOffApi,
  useDefaultSignerName,
  useShownProof,
} from "../../features/signOff/index.js";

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
const JobSignOff = ({ job, stage, proof, defaultSignerName }) => {
  const { title, statement, storeSignature } = STAGE_PROPS[stage];
  const [isReviewed, setIsReviewed] = useState(false);

  if (!isReviewed && hasShownContent(proof)) {
    return (
      <Screen
        title={title}
        backButton="close"
        footer={<Button label="Continue to sign" onPress={() => setIsReviewed(true)} />}
      >
        <ProofReview proof={proof} />
      </Screen>
    );
  }
  return (
    <SignatureScreen
      title={title}
      statement={statement}
      defaultSignerName={defaultSignerName}
      onSubmit={(services, signature) => storeSignature(services, job.id, signature)}
    >
      <AppText variant="subtitle" isCentered numberOfLines={2}>
        {formatJobTitle(job)}
      </AppText>
    </SignatureScreen>
  );
};

const JobSignOffScreen = ({ route }) => {
  const { jobId, stage = "after" } = route.params;
  const { title } = STAGE_PROPS[stage];
  const jobQuery = useJob(jobId);
  const proofQuery = useShownProof(jobId, stage);
  const signerQuery = useDefaultSignerName(jobId);
  return (
    <QueryBoundary query={jobQuery} isPending={signerQuery.isPending} screenTitle={title}>
      {(job) => (
        <QueryBoundary query={proofQuery} screenTitle={title}>
          {(proof) => (
            <JobSignOff {...{ job, stage, proof }} defaultSignerName={signerQuery.data ?? ""} />
          )}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
};

export default JobSignOffScreen;
