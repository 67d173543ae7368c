import { TextField } from "../../../components/index.js";
import { ContactFields } from "../../profile/index.js";

const ClientFormFields = ({ control }) => (
  <>
    <TextField
      control={control}
      name="name"
      label="Name"
      type="name"
      placeholder="Person or business"
    />
    <ContactFields control={control} />
    <TextField
      control={control}
      name="notes"
      label="Notes"
      type="multiline"
      placeholder="Gate code, pets, where to park"
      hint="Shown on this client's jobs, never on a PDF."
    />
  </>
);

export default ClientFormFields;
