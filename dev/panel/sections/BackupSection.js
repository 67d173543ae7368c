import { openStorage } from "../../../src/database/openStorage.js";
import dailyBackupApi from "../../../src/features/backup/api/dailyBackupApi.js";
import { DRIVE_MODES } from "../../fakes/createFakeExternalStorage.js";
import sampleDataApi from "../../sampleData/sampleDataApi.js";
import PanelSelect from "../PanelSelect.js";

const BackupSection = ({ deviceServices }) => {
  const { externalStorage, deviceState, platform } = deviceServices;
  const createHandler = (task) => () => openStorage(deviceServices).then(task);
  const restartAs = (nextPlatform) => {
    deviceState.updateState({ platform: nextPlatform });
    location.reload();
  };

  return (
    <fieldset>
      <legend>Backup</legend>
      <PanelSelect
        label="Phone"
        options={["android", "ios"]}
        value={platform}
        onChange={restartAs}
      />
      <PanelSelect
        label="Drive"
        options={DRIVE_MODES}
        value={externalStorage.getMode()}
        onChange={externalStorage.setMode}
      />
      <button onClick={createHandler(dailyBackupApi.runDailyTasks)}>Run due daily tasks</button>
      <button onClick={createHandler(sampleDataApi.corruptDatabase)}>Damage the records</button>
    </fieldset>
  );
};

export default BackupSection;
