import { TextField } from "../../../components/index.js";

/** The optional `phone`, `email` and `address` fields of the business or of a client. */
const ContactFields = ({ control }) => (
  <>
    <TextField control={control} name="phone" label="Phone" type="phone" placeholder="Optional" />
    <TextField control={control} name="email" label="Email" type="email" placeholder="Optional" />
    <TextField
      control={control}
      name="address"
      label="Address"
      type="multiline"
      autoCapitalize="words"
      placeholder="Optional"
    />
  </>
);

export default ContactFields;
