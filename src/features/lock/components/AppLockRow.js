import { SwitchRow, useAction } from "../../../components/index.js";
import { useProfile } from "../../profile/index.js";
import lockApi from "../api/lockApi.js";

const AppLockRow = () => (
  <SwitchRow
    icon="lock-closed"
    title="App lock"
    subtitle="Face, fingerprint or passcode"
    value={useProfile().isLockEnabled}
    onChange={useAction(lockApi.setLockEnabled).run}
  />
);

export default AppLockRow;
