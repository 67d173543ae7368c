import { useNavigation } from "@react-navigation/native";
import {
  Banner,
  Button,
  ButtonPair,
  QueryBoundary,
  Screen,
  ScreenScrollView,
} from "../../components/index.js";
import {
  AllocationsSection,
  PaymentSummaryCard,
  usePayment,
  usePaymentActions,
} from "../../features/invoices/index.js";
import { formatLongDate } from "../../helpers/dates.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

const PaymentDetail = ({ payment }) => {
  const navigation = useNavigation();
  const { openClient, openInvoice } = useRecordNavigation();
  const { editAction, returnAction, undoReturnAction, menuAction } = usePaymentActions(payment);
  const isRefund = payment.amountCents < 0;

  return (
    <Screen
      title={isRefund ? "Refund" : "Payment"}
      actions={[{ icon: "ellipsis-horizontal", label: "More actions", onPress: menuAction.run }]}
      footer={
        payment.returnedDate ? (
          <Button
            label="Undo return"
            icon="arrow-undo"
            variant="secondary"
            onPress={undoReturnAction.run}
          />
        ) : (
          <ButtonPair
            primary={{ label: isRefund ? "Edit refund" : "Edit payment", onPress: editAction.run }}
            secondary={!isRefund && { label: "Mark as returned", onPress: returnAction.run }}
          />
        )
      }
    >
      <ScreenScrollView>
        <PaymentSummaryCard payment={payment} onPressClient={openClient} />
        {payment.returnedDate ? (
          <Banner
            tone="danger"
            icon="close-circle"
            title={`Returned on ${formatLongDate(payment.returnedDate)}`}
            message="Everything it paid was reversed that day."
          />
        ) : null}
        <AllocationsSection
          payment={payment}
          onPressInvoice={openInvoice}
          onPressPayment={(paymentId) => navigation.push(ROUTES.PAYMENT_DETAIL, { paymentId })}
        />
      </ScreenScrollView>
    </Screen>
  );
};

const PaymentDetailScreen = ({ route }) => (
  <QueryBoundary query={usePayment(route.params.paymentId)} screenTitle="Payment">
    {(payment) => <PaymentDetail payment={payment} />}
  </QueryBoundary>
);

export default PaymentDetailScreen;
