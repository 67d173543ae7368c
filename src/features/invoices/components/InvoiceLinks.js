import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup, Section } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";

/** The job and estimate that the invoice belongs to. */
const InvoiceLinks = ({ invoice }) => {
  const navigation = useNavigation();
  const { jobId, estimateId } = invoice;
  if (!jobId && !estimateId) return null;
  return (
    <Section title="Related">
      <RowGroup>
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
