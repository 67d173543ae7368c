import { useNavigation } from "@react-navigation/native";
import { QueryBoundary } from "../../components/index.js";
import {
  buildDuplicateValues,
  buildNewEstimateValues,
  estimateApi,
  EstimateForm,
  getEstimateValues,
  useEstimate,
} from "../../features/estimates/index.js";
import { useJob } from "../../features/jobs/index.js";
import { useProfile } from "../../features/profile/index.js";
import ROUTES from "../../routes/routeNames.js";

const NewEstimateForm = (formProps) => {
  const navigation = useNavigation();
  const createEstimate = async (services, values) => {
    const estimateId = await estimateApi.createEstimate(services, values);
    navigation.replace(ROUTES.ESTIMATE_DETAIL, { estimateId });
  };
  return <EstimateForm title="New estimate" onSubmit={createEstimate} {...formProps} />;
};

const BlankEditor = ({ clientId, job }) => {
  const { defaultTaxPct } = useProfile();
  const defaultValues = buildNewEstimateValues({ clientId, job, defaultTaxPct });
  return <NewEstimateForm defaultValues={defaultValues} jobTitle={job?.title} />;
};

const JobEditor = ({ jobId }) => (
  <QueryBoundary query={useJob(jobId)} screenTitle="New estimate">
    {(job) => <BlankEditor job={job} />}
  </QueryBoundary>
);

const DuplicateEditor = ({ estimateId }) => (
  <QueryBoundary query={useEstimate(estimateId)} screenTitle="New estimate">
    {(source) => (
      <NewEstimateForm
        title={`Copy of ${source.number}`}
        defaultValues={buildDuplicateValues(source)}
        jobTitle={source.jobTitle}
      />
    )}
  </QueryBoundary>
);

const ExistingEditor = ({ estimateId }) => {
  const navigation = useNavigation();
  const updateEstimate = async (services, values) => {
    await estimateApi.updateEstimate(services, estimateId, values);
    navigation.goBack();
  };
  return (
    <QueryBoundary query={useEstimate(estimateId)} screenTitle="Edit estimate">
      {(estimate) => (
        <EstimateForm
          title={`Edit ${estimate.number}`}
          defaultValues={getEstimateValues(estimate)}
          jobTitle={estimate.jobTitle}
          onSubmit={updateEstimate}
        />
      )}
    </QueryBoundary>
  );
};

const EstimateEditorScreen = ({ route }) => {
  const { estimateId, copyEstimateId, clientId, jobId } = route.params ?? {};
  if (estimateId) return <ExistingEditor estimateId={estimateId} />;
  if (copyEstimateId) return <DuplicateEditor estimateId={copyEstimateId} />;
  return jobId ? <JobEditor jobId={jobId} /> : <BlankEditor clientId={clientId} />;
};

export default EstimateEditorScreen;
