import {
  confirmAction,
  DateField,
  FormSheet,
  openOverlay,
  showToast,
  useValidatedForm,
} from "../../../components/index.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { DistanceField, formatDistance, useDistanceUnit } from "../../trips/index.js";
import vehicleApi from "../api/vehicleApi.js";
import computeVehicleUse from "../lib/computeVehicleUse.js";
import { createVehicleSchema } from "../lib/vehicleSchema.js";

const VehicleSheet = ({ year, vehicle, businessMiles, onClose }) => {
  const unit = useDistanceUnit();
  const { inServiceDate, startMiles, endMiles, commutingMiles } = vehicle;

  const confirmReadings = (values) => {
    const { isTotalTooLow, totalMiles, loggedMiles } = computeVehicleUse(values, businessMiles);
    return (
      !isTotalTooLow ||
      confirmAction({
        title: "Are these readings right?",
        message: `They are ${formatDistance(totalMiles, unit)} apart, but your ${year} trips${values.commutingMiles ? " and commuting" : ""} add up to ${formatDistance(loggedMiles, unit)}.`,
        confirmLabel: "Save anyway",
        cancelLabel: "Check them",
      })
    );
  };

  const form = useValidatedForm({
    schema: createVehicleSchema(unit, useToday()),
    defaultValues: { inServiceDate, startMiles, endMiles, commutingMiles },
    onSubmit: async (services, values) => {
      if (!(await confirmReadings(values))) return;
      await vehicleApi.saveVehicleYear(services, year, values);
      showToast("Vehicle saved");
      onClose();
    },
  });
  const fieldProps = { control: form.control, placeholder: "Optional" };

  return (
    <FormSheet
      form={form}
      icon="speedometer"
      title={`Work vehicle in ${year}`}
      subtitle={`${formatDistance(businessMiles, unit)} of trips logged`}
      submitLabel="Save vehicle"
      onClose={onClose}
    >
      <DistanceField {...fieldProps} name="startMiles" label="Odometer at the start of the year" />
      <DistanceField {...fieldProps} name="endMiles" label="Odometer at the end of the year" />
      <DistanceField
        {...fieldProps}
        name="commutingMiles"
        label={`Commuting ${unit.pluralName}`}
        hint="The year's drives between home and work that aren't in your trips."
      />
      <DateField {...fieldProps} name="inServiceDate" label="First used for the business on" />
    </FormSheet>
  );
};

/** `props` is `{ year, vehicle, businessMiles }`, where `vehicle` is a result of readVehicleYear. */
export const showVehicleSheet = (props) =>
  openOverlay((close) => <VehicleSheet {...props} onClose={close} />);
