import { useWatch } from "react-hook-form";
import { Card, FormScreen, Section, TextField } from "../../components/index.js";
import {
  BrandColorField,
  BusinessIdentityFields,
  businessSchema,
  ContactFields,
  getLicenseLabel,
  getTaxNumberLabel,
  RegionFields,
  useIsCurrencyFixed,
} from "../../features/profile/index.js";
import useProfileForm from "./useProfileForm.js";

const RegistrationFields = ({ control }) => {
  const region = { countryCode: useWatch({ control, name: "countryCode" }) };
  return (
    <>
      <TextField
        control={control}
        name="licenseNumber"
        label={`${getLicenseLabel(region)} number`}
        placeholder="Optional"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="taxNumber"
        label={getTaxNumberLabel(region)}
        placeholder="Optional"
        autoCorrect={false}
      />
    </>
  );
};

const BusinessProfileScreen = () => {
  const form = useProfileForm(businessSchema, "Business profile saved");
  const { data: isCurrencyFixed } = useIsCurrencyFixed();

  return (
    <FormScreen form={form} title="Business profile">
      <Section title="On your documents">
        <Card gap={12}>
          <BusinessIdentityFields control={form.control} />
          <ContactFields control={form.control} />
          <RegistrationFields control={form.control} />
        </Card>
        <Card gap={12}>
          <BrandColorField control={form.control} />
        </Card>
      </Section>
      <Section title="Reviews">
        <Card>
          <TextField
            control={form.control}
            name="reviewLink"
            label="Review link"
            type="url"
            placeholder="Optional"
            hint="Your Google or Yelp page, sent when you ask for a review."
          />
        </Card>
      </Section>
      <Section title="Tax region and currency">
        <Card gap={12}>
          <RegionFields form={form} isCurrencyFixed={isCurrencyFixed} />
        </Card>
      </Section>
    </FormScreen>
  );
};

export default BusinessProfileScreen;
