import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup, Section } from "../../../components/index.js";
import ROUTES from "../../../navigators/routeNames.js";

/** The client, job and estimate that the invoice belongs to. */
const InvoiceLinks = ({ invoice }) => {
  const navigation = useNavigation();
  const { clientId, jobId, estimateId } = invoice;
  return (
    <Section title="Related">
      <RowGroup>
        <ListRow
          icon="person"
          title={invoice.client.name}
          subtitle="Client"
          onPress={() => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId })}
        />
        {jobId ? (
          <ListRow
            icon="briefcase"
            title={invoice.jobTitle}
            subtitle={invoice.isExtras ? "Extras for this job" : "Job"}
            onPress={() => navigation.navigate(ROUTES.JOB_DETAIL, { jobId })}
          />
        ) : null}
        {estimateId ? (
          <ListRow
            icon="document-text"
            title={invoice.estimateNumber}
            subtitle="Estimate"
            onPress={() => navigation.navigate(ROUTES.ESTIMATE_DETAIL, { estimateId })}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
};

export default InvoiceLinks;
