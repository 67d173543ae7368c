import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { DocumentCards } from "../../pricing/index.js";
import estimateApi from "../api/estimateApi.js";
import EstimateCard from "./EstimateCard.js";

const EstimateCards = ({ clientId, jobId }) => {
  const { openEstimate } = useRecordNavigation();
  return (
    <DocumentCards
      clientId={clientId}
      jobId={jobId}
      pluralName="estimates"
      listRouteName={ROUTES.ESTIMATE_LIST}
      listDocuments={estimateApi.listEstimates}
      renderCard={(estimate) => (
        <EstimateCard
          key={estimate.id}
          estimate={estimate}
          hasClientName={false}
          onPress={openEstimate}
        />
      )}
    />
  );
};

export default EstimateCards;
