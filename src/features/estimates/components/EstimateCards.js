import { useNavigation } from "@react-navigation/native";
import { TextButton } from "../../../components/index.js";
import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import ROUTES from "../../../navigators/routeNames.js";
import estimateApi from "../api/estimateApi.js";
import EstimateCard from "./EstimateCard.js";

const MAX_CLIENT_CARD_COUNT = 3;

/** Every estimate of `jobId`, or the latest few of `clientId` with a link to the rest. */
const EstimateCards = ({ clientId, jobId }) => {
  const navigation = useNavigation();
  const query = jobId ? { jobId } : { clientId, limit: MAX_CLIENT_CARD_COUNT + 1 };
  const { data: estimates = [] } = useDatabaseQuery(["estimateCards", query], (services) =>
    estimateApi.listEstimates(services, query),
  );
  const hasMore = estimates.length === query.limit;

  return (
    <>
      {(hasMore ? estimates.slice(0, -1) : estimates).map((estimate) => (
        <EstimateCard key={estimate.id} estimate={estimate} hasClientName={false} />
      ))}
      {hasMore ? (
        <TextButton
          label="See all estimates"
          onPress={() => navigation.navigate(ROUTES.ESTIMATE_LIST, { clientId })}
        />
      ) : null}
    </>
  );
};

export default EstimateCards;
