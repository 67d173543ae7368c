import { Card, FormScreen, Section } from "../../components/index.js";
import {
  BrandColorField,
  BusinessIdentityFields,
  businessSchema,
  ContactFields,
  RegionFields,
  useIsCurrencyFixed,
} from "../../features/profile/index.js";
import useProfileForm from "./useProfileForm.js";

const BusinessProfileScreen = () => {
  const form = useProfileForm(businessSchema, "Business profile saved");
  const { data: isCurrencyFixed } = useIsCurrencyFixed();

  return (
    <FormScreen form={form} title="Business profile">
      <Section title="On your documents">
        <Card gap={12}>
          <BusinessIdentityFields control={form.control} />
          <ContactFields control={form.control} />
        </Card>
        <Card gap={12}>
          <BrandColorField control={form.control} />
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
