import { PERMISSION_NAMES, PERMISSION_STATUSES } from "../../fakes/createFakePermissions.js";
import PanelSelect from "../PanelSelect.js";

const PermissionsSection = ({ deviceServices: { permissions, appState } }) => (
  <fieldset>
    <legend>Permissions</legend>
    {PERMISSION_NAMES.map((name) => (
      <PanelSelect
        key={name}
        label={name}
        options={PERMISSION_STATUSES}
        value={permissions.getStatus(name)}
        onChange={(status) => {
          permissions.setStatus(name, status);
          appState.setState("active");
        }}
      />
    ))}
  </fieldset>
);

export default PermissionsSection;
