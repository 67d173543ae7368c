import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import {
  Card,
  FieldRow,
  FormScreen,
  QueryBoundary,
  Section,
  TextButton,
  TextField,
  TimeField,
  useValidatedForm,
} from "../../components/index.js";
import { JobPriceField } from "../../features/pricing/index.js";
import {
  buildPropertyFormValues,
  PROPERTY_KINDS,
  propertyApi,
  PropertyFields,
  propertySchema,
  useProperty,
} from "../../features/properties/index.js";
import { submitPropertyEdit } from "../../features/schedule/index.js";
import { TemplateField } from "../../features/templates/index.js";
import ROUTES from "../../routes/routeNames.js";

const TIME_FIELDS = ["defaultStartMinute", "defaultEndMinute"];

const PropertyForm = ({ property }) => {
  const navigation = useNavigation();
  const { id, clientId } = property;
  const form = useValidatedForm({
    schema: propertySchema,
    defaultValues: buildPropertyFormValues(property),
    onSubmit: async (services, values) => {
      if (id) {
        if (await submitPropertyEdit(services, id, values)) navigation.goBack();
      } else {
        const propertyId = await propertyApi.createProperty(services, { ...values, clientId });
        navigation.replace(ROUTES.PROPERTY_DETAIL, { propertyId });
      }
    },
  });
  const { control, getValues, setValue } = form;
  const [kind, ...minutes] = useWatch({ control, name: ["kind", ...TIME_FIELDS] });
  const { noun } = PROPERTY_KINDS[kind];
  const prefillTitle = (template) => {
    if (template && !getValues("defaultTitle")) setValue("defaultTitle", template.name);
  };
  const clearTimes = () =>
    TIME_FIELDS.forEach((name) =>
      setValue(name, null, { shouldDirty: true, shouldValidate: true }),
    );

  return (
    <FormScreen form={form} title={`${id ? "Edit" : "New"} ${noun}`} submitLabel={`Save ${noun}`}>
      <Card gap={12}>
        <PropertyFields control={control} />
      </Card>
      <Section title="Usual job">
        <Card gap={12}>
          <TextField control={control} name="defaultTitle" label="Title" placeholder="Optional" />
          <JobPriceField
            form={form}
            priceName="defaultPriceCents"
            rateName="defaultHourlyRateCents"
          />
          <TemplateField control={control} name="defaultTemplateId" onSelect={prefillTitle} />
          <FieldRow>
            <TimeField
              control={control}
              name="defaultStartMinute"
              label="Start"
              placeholder="Optional"
            />
            <TimeField
              control={control}
              name="defaultEndMinute"
              label="End"
              placeholder="Optional"
            />
          </FieldRow>
          {minutes.some((minute) => minute !== null) && (
            <TextButton label="Remove times" onPress={clearTimes} />
          )}
        </Card>
      </Section>
    </FormScreen>
  );
};

/** Edits `{ propertyId }`, or creates a property from `{ clientId, kind? }`. */
const PropertyFormScreen = ({ route: { params } }) => {
  const query = useProperty(params.propertyId);
  if (!params.propertyId) return <PropertyForm property={{ kind: "site", ...params }} />;
  return (
    <QueryBoundary query={query} screenTitle="Edit">
      {(property) => <PropertyForm property={property} />}
    </QueryBoundary>
  );
};

export default PropertyFormScreen;
