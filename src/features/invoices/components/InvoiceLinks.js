import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup, Section } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";

/** The job and estimates that the invoice belongs to. */
const InvoiceLinks = ({ invoice }) => {
  const navigation = useNavigation();
  const { jobId, estimates } = invoice;
  const isExtras = !invoice.lines.some(({ source }) => source?.isBaseCharge);
  if (!jobId && estimates.length === 0) return null;
  return (
    <Section title="Related">
      <RowGroup>
        {jobId ? (
          <ListRow
            icon="briefcase"
            title={invoice.jobTitle}
            subtitle={isExtras ? "Extras for this job" : "Job"}
            onPress={() => navigation.navigate(ROUTES.JOB_DETAIL, { jobId })}
          />
        ) : null}
        {estimates.map(({ id: estimateId, number, isChangeOrder }) => (
          <ListRow
            key={estimateId}
            icon="document-text"
            title={number}
            subtitle={isChangeOrder ? "Change order" : "Estimate"}
            onPress={() => navigation.navigate(ROUTES.ESTIMATE_DETAIL, { estimateId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default InvoiceLinks;
