import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ButtonPair, Sheet } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { formatJobTitle } from "../../jobs/index.js";
import { MissingContactRow } from "../../profile/index.js";
import { OverrunBanner } from "../../timeEntries/index.js";
import useCloseout from "../hooks/useCloseout.js";
import useCloseoutForm from "../hooks/useCloseoutForm.js";
import BillSection from "./BillSection.js";
import FollowUpRows from "./FollowUpRows.js";
import PaymentSection from "./PaymentSection.js";

/** `initialCloseout` is shown until the query that keeps it current has loaded. */
const CloseoutSheet = ({ initialCloseout, onClose }) => {
  const navigation = useNavigation();
  const { data, isFetchedAfterMount } = useCloseout(initialCloseout.job.id);
  const closeout = (isFetchedAfterMount && data) || initialCloseout;
  const { job } = closeout;
  const { form, plan, editAction } = useCloseoutForm(closeout, onClose);
  // Unchecking a row can hide others, and a sheet that shrank would move under the finger.
  const [minHeight, setMinHeight] = useState(0);
  const isSent = plan.send?.isChecked || plan.report?.isChecked;

  return (
    <Sheet
      title="Job completed"
      subtitle={joinDetails(formatJobTitle(job), job.client.name)}
      icon="checkmark-done"
      footer={
        <ButtonPair
          primary={{
            label: isSent ? "Save and send" : "Save",
            isPending: form.isPending,
            onPress: form.submit,
          }}
          secondary={{ label: "Later", onPress: onClose }}
        />
      }
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
    >
      <View
        style={[styles.content, { minHeight }]}
        onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
      >
        <OverrunBanner job={job} />
        <BillSection {...{ job, form, plan }} onEdit={editAction.run} />
        {plan.dueCents > 0 && <PaymentSection form={form} dueCents={plan.dueCents} />}
        <FollowUpRows {...{ job, form, plan }} />
        {plan.send ? (
          <MissingContactRow onPress={() => navigation.navigate(ROUTES.BUSINESS_PROFILE)} />
        ) : null}
      </View>
    </Sheet>
  );
};

export default CloseoutSheet;

const styles = StyleSheet.create({ content: { gap: 12 } });
