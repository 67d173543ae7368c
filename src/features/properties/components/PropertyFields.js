import { useWatch } from "react-hook-form";
import { ChoiceField, TextField } from "../../../components/index.js";
import { PROPERTY_KINDS } from "../constants.js";

const KIND_OPTIONS = Object.entries(PROPERTY_KINDS).map(([value, { label }]) => ({ value, label }));

/** What a property is and how to get in. */
const PropertyFields = ({ control }) => {
  const isVehicle = useWatch({ control, name: "kind" }) === "vehicle";
  return (
    <>
      <ChoiceField
        control={control}
        name="kind"
        label="Type"
        options={KIND_OPTIONS}
        columnCount={2}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        type="name"
        placeholder={isVehicle ? "Blue pickup" : "Unit 1"}
      />
      {isVehicle ? (
        <TextField
          key="plate"
          control={control}
          name="plate"
          label="Plate"
          type="name"
          autoCapitalize="characters"
          placeholder="Optional"
        />
      ) : (
        <TextField
          key="address"
          control={control}
          name="address"
          label="Address"
          type="name"
          placeholder="Same as the client's"
        />
      )}
      <TextField
        control={control}
        name="accessNotes"
        label="Access notes"
        type="multiline"
        placeholder={isVehicle ? "Where it's parked, who has the key" : "Door code, key, parking"}
        hint="Only you see these, on its jobs."
      />
    </>
  );
};

export default PropertyFields;
