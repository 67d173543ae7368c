import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Icon, IconBox, RecordCard, Section } from "../../components/index.js";
import { EstimateCards } from "../../features/estimates/index.js";
import { InvoiceCards } from "../../features/invoices/index.js";
import { JobBillingCard } from "../../features/jobBilling/index.js";
import ROUTES from "../../routes/routeNames.js";

const JobDocumentsSection = ({ jobId }) => {
  const navigation = useNavigation();
  return (
    <Section title="Documents">
      <RecordCard
        leading={<IconBox icon="document-text" />}
        title="Job report"
        subtitle="Checklist, photos and notes"
        trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        onPress={() => navigation.navigate(ROUTES.DOCUMENT_PREVIEW, { type: "report", id: jobId })}
      />
      <JobBillingCard
        jobId={jobId}
        onAddChangeOrder={() =>
          navigation.navigate(ROUTES.ESTIMATE_EDITOR, { jobId, isChangeOrder: true })
        }
      />
      <InvoiceCards jobId={jobId} />
      <EstimateCards jobId={jobId} />
    </Section>
  );
};

export default memo(JobDocumentsSection);
