import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup, Section } from "../../components/index.js";
import { EstimateCards } from "../../features/estimates/index.js";
import { InvoiceCards } from "../../features/invoices/index.js";
import ROUTES from "../../routes/routeNames.js";

const DOCUMENT_TYPES = [
  {
    title: "Invoices",
    countName: "invoiceCount",
    Cards: InvoiceCards,
    icon: "receipt",
    createLabel: "New invoice",
    routeName: ROUTES.INVOICE_EDITOR,
  },
  {
    title: "Estimates",
    countName: "estimateCount",
    Cards: EstimateCards,
    icon: "document-text",
    createLabel: "New estimate",
    routeName: ROUTES.ESTIMATE_EDITOR,
  },
];

/** A section for each type of document that the client has, and one row for each other type. */
const ClientDocumentSections = ({ client: { id: clientId, isArchived }, counts }) => {
  const navigation = useNavigation();
  const types = DOCUMENT_TYPES.map((type) => ({
    ...type,
    count: counts[type.countName],
    onCreate: () => navigation.navigate(type.routeName, { clientId }),
  }));
  const emptyTypes = isArchived ? [] : types.filter(({ count }) => count === 0);

  return (
    <>
      {types
        .filter(({ count }) => count > 0)
        .map(({ title, Cards, createLabel, onCreate }) => (
          <Section
            key={title}
            title={title}
            action={isArchived ? null : { label: createLabel, onPress: onCreate }}
          >
            <Cards clientId={clientId} />
          </Section>
        ))}
      {emptyTypes.length > 0 && (
        <RowGroup>
          {emptyTypes.map(({ icon, createLabel, onCreate }) => (
            <ListRow key={createLabel} icon={icon} title={createLabel} onPress={onCreate} />
          ))}
        </RowGroup>
      )}
    </>
  );
};

export default ClientDocumentSections;
