import { useNavigation } from "@react-navigation/native";
import { QueryBoundary, useCurrency } from "../../components/index.js";
import {
  buildDuplicateValues,
  buildNewEstimateValues,
  buildRevisionValues,
  estimateApi,
  EstimateForm,
  getEstimateValues,
  useEstimate,
} from "../../features/estimates/index.js";
import { useJobBilling } from "../../features/jobBilling/index.js";
import { useDefaultPricing } from "../../features/pricing/index.js";
import ROUTES from "../../routes/routeNames.js";

const NewEstimateForm = ({ revisedEstimateId, ...formProps }) => {
  const navigation = useNavigation();
  const createEstimate = async (services, values) => {
    const estimateId = await estimateApi.createEstimate(services, { ...values, revisedEstimateId });
    navigation.replace(ROUTES.ESTIMATE_DETAIL, { estimateId });
  };
  return (
    <EstimateForm
      title="New estimate"
      isRevision={Boolean(revisedEstimateId)}
      onSubmit={createEstimate}
      {...formProps}
    />
  );
};

const BlankEditor = ({ clientId }) => (
  <QueryBoundary query={useDefaultPricing(clientId)} screenTitle="New estimate">
    {(pricing) => <NewEstimateForm defaultValues={buildNewEstimateValues({ clientId, pricing })} />}
  </QueryBoundary>
);

const ChangeOrderForm = ({ job }) => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  const signedItem = job.items.find(({ type }) => type === "estimate");
  const notice = {
    message: `Add only the extra work. It goes on top of the ${formatAmount(job.agreedCents)} already agreed.`,
    action: signedItem && {
      label: "Revise instead",
      onPress: () =>
        navigation.replace(ROUTES.ESTIMATE_EDITOR, {
          revisedEstimateId: signedItem.source.estimateId,
        }),
    },
  };
  const defaultValues = buildNewEstimateValues({
    job,
    isChangeOrder: true,
    pricing: job.extrasPricing,
  });
  return (
    <NewEstimateForm
      title="Change order"
      notice={notice}
      defaultValues={defaultValues}
      jobTitle={job.title}
    />
  );
};

// Once the job's price is signed or invoiced, a new estimate adds to it.
const JobEditor = ({ jobId, isChangeOrder }) => (
  <QueryBoundary query={useJobBilling(jobId)} screenTitle="New estimate">
    {(job) =>
      isChangeOrder || job.isPriceAgreed ? (
        <ChangeOrderForm job={job} />
      ) : (
        <NewEstimateForm
          defaultValues={buildNewEstimateValues({ job, pricing: job.defaultPricing })}
          jobTitle={job.title}
        />
      )
    }
  </QueryBoundary>
);

const RevisionEditor = ({ estimateId }) => (
  <QueryBoundary query={useEstimate(estimateId)} screenTitle="Revise estimate">
    {(source) => (
      <NewEstimateForm
        title={`Revise ${source.number}`}
        notice={{ message: `${source.number} stands until the client signs this version.` }}
        revisedEstimateId={estimateId}
        defaultValues={buildRevisionValues(source)}
        jobTitle={source.jobTitle}
      />
    )}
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
          isRevision={Boolean(estimate.revisedEstimateId)}
          onSubmit={updateEstimate}
        />
      )}
    </QueryBoundary>
  );
};

const EstimateEditorScreen = ({ route }) => {
  const { estimateId, revisedEstimateId, copyEstimateId, clientId, jobId, isChangeOrder } =
    route.params ?? {};
  if (estimateId) return <ExistingEditor estimateId={estimateId} />;
  if (revisedEstimateId) return <RevisionEditor estimateId={revisedEstimateId} />;
  if (copyEstimateId) return <DuplicateEditor estimateId={copyEstimateId} />;
  return jobId ? (
    <JobEditor jobId={jobId} isChangeOrder={isChangeOrder} />
  ) : (
    <BlankEditor clientId={clientId} />
  );
};

export default EstimateEditorScreen;
