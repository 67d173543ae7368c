import { useNavigation } from "@react-navigation/native";
import { TextButton } from "../../../components/index.js";
import useDocuments from "../hooks/useDocuments.js";

const MAX_CLIENT_CARD_COUNT = 3;

/**
 * Every document of `jobId`, or the first few of `clientId` with a link to `listRouteName`.
 * `pluralName` is "invoices" or "estimates". `renderCard(document)` sets the card's key.
 */
const DocumentCards = ({
  clientId,
  jobId,
  pluralName,
  listRouteName,
  listDocuments,
  renderCard,
}) => {
  const navigation = useNavigation();
  const options = jobId ? { jobId } : { clientId, limit: MAX_CLIENT_CARD_COUNT + 1 };
  const { data: documents = [] } = useDocuments({ pluralName, options, listDocuments });
  const hasMore = documents.length === options.limit;

  return (
    <>
      {(hasMore ? documents.slice(0, -1) : documents).map(renderCard)}
      {hasMore ? (
        <TextButton
          label={`See all ${pluralName}`}
          onPress={() => navigation.navigate(listRouteName, { clientId })}
        />
      ) : null}
    </>
  );
};

export default DocumentCards;
