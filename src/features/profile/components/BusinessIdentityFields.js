import { TextField } from "../../../components/index.js";
import LogoField from "./LogoField.js";

const BusinessIdentityFields = ({ control }) => (
  <>
    <TextField
      control={control}
      name="name"
      label="Business name"
      type="name"
      placeholder="As your clients know it"
    />
    <LogoField control={control} />
  </>
);

export default BusinessIdentityFields;
