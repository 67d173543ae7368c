import { useState } from "react";
import { useController } from "react-hook-form";
import {
  Button,
  FormSheet,
  OptionSheet,
  PickerButton,
  useValidatedForm,
} from "../../../components/index.js";
import propertyApi from "../api/propertyApi.js";
import { PROPERTY_KINDS } from "../constants.js";
import { useProperties } from "../hooks/useProperties.js";
import {
  buildNewPropertyValues,
  buildPropertyFormValues,
  getCommonKind,
  propertySchema,
} from "../lib/propertySchema.js";
import PropertyFields from "./PropertyFields.js";

const NewPropertySheet = ({ clientId, initialValues, onCreate, onClose }) => {
  const form = useValidatedForm({
    schema: propertySchema,
    defaultValues: buildPropertyFormValues(initialValues),
    onSubmit: async (services, values) => {
      const id = await propertyApi.createProperty(services, { ...values, clientId });
      onCreate({ ...values, id });
    },
  });
  const { noun, icon } = PROPERTY_KINDS[initialValues.kind];
  return (
    <FormSheet form={form} title={`New ${noun}`} icon={icon} onClose={onClose}>
      <PropertyFields control={form.control} />
    </FormSheet>
  );
};

/**
 * Its form value is a property id or null, and `onSelect` gets that property or null. It renders
 * nothing for a client without properties.
 */
const PropertyField = ({ control, name, clientId, onSelect }) => {
  const { field } = useController({ control, name });
  const [sheetName, setSheetName] = useState(null);
  const properties = (useProperties(clientId).data ?? []).filter(
    ({ id, isArchived }) => !isArchived || id === field.value,
  );
  if (properties.length === 0) return null;

  const kind = getCommonKind(properties);
  const { label, noun, icon } = PROPERTY_KINDS[kind];
  const findProperty = (id) => properties.find((property) => property.id === id) ?? null;
  const closeSheet = () => setSheetName(null);
  const selectProperty = (property) => {
    closeSheet();
    if (property === findProperty(field.value)) return;
    field.onChange(property?.id ?? null);
    onSelect(property);
  };
  const options = properties.map((property) => ({
    value: property.id,
    label: property.name,
    subtitle: property.plate ?? property.address ?? undefined,
    icon: PROPERTY_KINDS[property.kind].icon,
  }));

  return (
    <>
      <PickerButton
        label={label}
        icon={`${icon}-outline`}
        valueText={findProperty(field.value)?.name}
        onPress={() => setSheetName("picker")}
      />
      {sheetName === "picker" && (
        <OptionSheet
          title={label}
          options={[...options, { value: null, label: `No ${noun}`, icon: "remove" }]}
          value={field.value}
          footer={
            <Button
              label={`Add ${noun}`}
              icon="add"
              variant="tinted"
              onPress={() => setSheetName("form")}
            />
          }
          onSelect={(id) => selectProperty(findProperty(id))}
          onClose={closeSheet}
        />
      )}
      {sheetName === "form" && (
        <NewPropertySheet
          clientId={clientId}
          initialValues={buildNewPropertyValues(properties)}
          onCreate={selectProperty}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default PropertyField;
