import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { openOverlay, Row, TextButton, useAction } from "../../../components/index.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import { RebookSheet } from "../../retention/index.js";
import { formatInterval } from "../../retention/lib/rebookIntervals.js";
import {
  DistanceField,
  formatDistance,
  formatShortAddress,
  useDistanceUnit,
} from "../../trips/index.js";
import CloseoutRow from "./CloseoutRow.js";

const LegRow = ({ form, row }) => {
  const unit = useDistanceUnit();
  const { miles, origin, destination, isReturn } = row.leg;
  const endpointText = isReturn
    ? `to ${formatShortAddress(destination)}`
    : `from ${formatShortAddress(origin)}`;
  return (
    <>
      <CloseoutRow
        {...{ form, row }}
        title={isReturn ? "Log the drive back" : "Log the drive"}
        subtitle={`${miles === null ? `Enter the ${unit.pluralName}` : formatDistance(miles, unit)} ${endpointText}`}
      />
      {row.isChecked && miles === null ? (
        <DistanceField
          control={form.control}
          name={`${row.key}Miles`}
          label={`${unit.label} ${isReturn ? "back" : "there"}`}
        />
      ) : null}
    </>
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
    <Row gap={0}>
      <View style={styles.fill}>
        <CloseoutRow
          {...{ form, row }}
          title="Remind me to book again"
          subtitle={`In ${formatInterval(row.interval)}`}
        />
      </View>
      <TextButton label="Change" aria-label="Change when to book again" onPress={editAction.run} />
    </Row>
  );
};

/** The drives, the documents to send and the next booking. */
const FollowUpRows = ({ job, form, plan: { legRows, send, report, rebook, dueCents } }) => {
  const isPaid = Boolean(useWatch({ control: form.control, name: "method" })) || dueCents === 0;
  return (
    <View style={styles.rows}>
      {legRows.map((row) => (
        <LegRow key={row.key} {...{ form, row }} />
      ))}
      {send ? (
        <CloseoutRow form={form} row={send} title={`Send the ${isPaid ? "receipt" : "invoice"}`} />
      ) : null}
      {report ? (
        <CloseoutRow
          form={form}
          row={report}
          title={`Send the job report${send?.isChecked ? " with it" : ""}`}
          subtitle={joinDetails(
            formatCount(job.photoCount, "photo"),
            report.isReady && "Ready to send",
          )}
        />
      ) : null}
      {rebook ? <RebookRow form={form} row={rebook} /> : null}
    </View>
  );
};

export default FollowUpRows;

const styles = StyleSheet.create({ rows: { marginTop: -6 }, fill: { flex: 1 } });
