import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { openOverlay, useAction } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { partAmountSchema } from "../../invoices/lib/paymentSchema.js";
import { RebookSheet } from "../../retention/index.js";
import { formatInterval } from "../../retention/lib/rebookIntervals.js";
import { useSignOffs } from "../../signOff/index.js";
import {
  DistanceField,
  formatDistance,
  formatShortAddress,
  useDistanceUnit,
} from "../../trips/index.js";
import CloseoutRow from "./CloseoutRow.js";

const LegRow = ({ form, row }) => {
  const unit = useDistanceUnit();
  const today = useToday();
  const { date, miles, origin, destination, isReturn } = row.legs[0];
  const endpointText = isReturn
    ? `to ${formatShortAddress(destination)}`
    : `from ${formatShortAddress(origin)}`;
  const unknownText =
    row.milesKey && row.milesKey !== row.key ? "The same distance" : `Enter the ${unit.pluralName}`;
  return (
    <>
      <CloseoutRow
        {...{ form, row }}
        title={isReturn ? "Log the drive back" : "Log the drive"}
        subtitle={joinDetails(
          row.legs.length > 1
            ? formatCount(row.legs.length, "day")
            : date !== today && formatShortDate(date, today),
          `${miles === null ? unknownText : formatDistance(miles, unit)} ${endpointText}`,
        )}
      />
      {row.milesKey === row.key && miles === null ? (
        <DistanceField
          control={form.control}
          name={`distances.${row.key}`}
          label={`${unit.label} ${isReturn ? "back" : "there"}`}
        />
      ) : null}
    </>
  );
};

const ReportRow = ({ job, form, row, isAttached }) => {
  const navigation = useNavigation();
  const isSigned = useSignOffs(job.id).data?.after?.changedParts.length === 0;
  const signAction = {
    label: "Sign-off",
    "aria-label": "Get client sign-off",
    onPress: () => navigation.navigate(ROUTES.JOB_SIGN_OFF, { jobId: job.id }),
  };
  return (
    <CloseoutRow
      {...{ form, row }}
      title={`Send the job report${isAttached ? " with it" : ""}`}
      subtitle={joinDetails(
        job.photoCount > 0 ? formatCount(job.photoCount, "photo") : "No photos",
        isSigned && "Signed",
        row.isReady && "Ready to send",
      )}
      action={isSigned ? null : signAction}
    />
  );
};

const RebookRow = ({ form, row }) => {
  const selectInterval = (interval) => {
    form.setValue("rebookInterval", interval);
    form.setChecked([row.key], true);
  };
  const editAction = useAction(() =>
    openOverlay((close) => (
      <RebookSheet defaultValues={row.interval} onSave={selectInterval} onClose={close} />
    )),
  );
  return (
    <CloseoutRow
      {...{ form, row }}
      title="Remind me to book again"
      subtitle={`In ${formatInterval(row.interval)}`}
      action={{
        label: "Change",
        "aria-label": "Change when to book again",
        onPress: editAction.run,
      }}
    />
  );
};

/** The drives, the documents to send and the next booking. */
const FollowUpRows = ({ job, form, plan: { legRows, send, report, rebook, dueCents } }) => {
  const [method, amount] = useWatch({ control: form.control, name: ["method", "amountCents"] });
  const paidCents = method ? (partAmountSchema.safeParse(amount).data ?? dueCents) : 0;
  const isPaid = paidCents >= dueCents;
  return (
    <View style={styles.rows}>
      {legRows.map((row) => (
        <LegRow key={row.key} {...{ form, row }} />
      ))}
      {send ? (
        <CloseoutRow form={form} row={send} title={`Send the ${isPaid ? "receipt" : "invoice"}`} />
      ) : null}
      {report ? <ReportRow {...{ job, form }} row={report} isAttached={send?.isChecked} /> : null}
      {rebook ? <RebookRow form={form} row={rebook} /> : null}
    </View>
  );
};

export default FollowUpRows;

const styles = StyleSheet.create({ rows: { marginTop: -6 } });
