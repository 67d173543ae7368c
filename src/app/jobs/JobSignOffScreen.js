import { AppText, QueryBoundary } from "../../components/index.js";
import { useJob } from "../../features/jobs/index.js";
import { SignatureScreen } from "../../features/signatures/index.js";
import { signOffApi } from "../../features/signOff/index.js";

const TITLE = "Sign off the work";

const JobSignOffScreen = ({ route }) => (
  <QueryBoundary query={useJob(route.params.jobId)} screenTitle={TITLE}>
    {(job) => (
      <SignatureScreen
        title={TITLE}
        statement="By signing, you confirm that this work is complete."
        defaultSignerName={job.client.name}
        onSubmit={(services, signature) => signOffApi.signOffJob(services, job.id, signature)}
      >
        <AppText variant="subtitle" isCentered numberOfLines={2}>
          {job.title}
        </AppText>
      </SignatureScreen>
    )}
  </QueryBoundary>
);

export default JobSignOffScreen;
