import { useNavigation } from "@react-navigation/native";
import {
  Banner,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
} from "../../components/index.js";
import { ReviewRequestCard } from "../../features/retention/index.js";
import {
  CreditBanner,
  HowToPaySection,
  InvoiceFooter,
  InvoiceLinks,
  InvoiceSummaryCard,
  isPricingLocked,
  PaymentsSection,
  useInvoiceDetail,
} from "../../features/invoices/index.js";
import { useInvoiceActions } from "../../features/jobBilling/index.js";
import { DocumentTextSections, LineItemsCard } from "../../features/pricing/index.js";
import { MissingContactRow } from "../../features/profile/index.js";
import { SendReminderRow } from "../../features/reminders/index.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const InvoiceDetail = ({ invoice }) => {
  const { openClient, openPayment } = useRecordNavigation();
  const navigation = useNavigation();
  const actions = useInvoiceActions(invoice);
  const isDraft = invoice.status === "draft";
  const isVoid = invoice.status === "void";
  const editAction = {
    label: "Edit",
    onPress: () => navigation.navigate(ROUTES.INVOICE_EDITOR, { invoiceId: invoice.id }),
  };

  return (
    <Screen
      title={invoice.number ?? "Draft invoice"}
      actions={[
        { icon: "share-outline", label: "Share PDF", onPress: actions.shareAction.run },
        {
          icon: "ellipsis-horizontal",
          label: "More actions",
          onPress: actions.menuAction.run,
        },
      ]}
      footer={isVoid ? null : <InvoiceFooter invoice={invoice} {...actions} />}
    >
      <ScreenScrollView>
        <InvoiceSummaryCard invoice={invoice} onPressClient={openClient} />
        {isDraft ? (
          <Banner message="A draft gets its number when you issue it or record a payment." />
        ) : null}
        <CreditBanner invoice={invoice} />
        {!isDraft && invoice.balanceCents > 0 && (
          <RowGroup>
            <SendReminderRow invoice={invoice} />
          </RowGroup>
        )}
        <ReviewRequestCard invoice={invoice} />
        <PaymentsSection invoice={invoice} onPress={openPayment} />
        <Section title="Line items" action={isVoid || isPricingLocked(invoice) ? null : editAction}>
          <LineItemsCard document={invoice} />
        </Section>
        <DocumentTextSections document={invoice} />
        {invoice.balanceCents > 0 && <HowToPaySection />}
        {isDraft ? (
          <MissingContactRow onPress={() => navigation.navigate(ROUTES.BUSINESS_PROFILE)} />
        ) : null}
        <InvoiceLinks invoice={invoice} />
      </ScreenScrollView>
    </Screen>
  );
};

const InvoiceDetailScreen = ({ route }) => {
  const { invoiceId } = route.params;
  const query = useInvoiceDetail(invoiceId);
  return (
    <QueryBoundary query={query} screenTitle="Invoice">
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </QueryBoundary>
  );
};

export default InvoiceDetailScreen;
