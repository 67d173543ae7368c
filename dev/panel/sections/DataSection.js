import { useState } from "react";
import { openStorage } from "../../../src/database/openStorage.js";
import sampleDataApi from "../../sampleData/sampleDataApi.js";

const SIZE_LABELS = { demo: "Load sample business", month: "One month", tenYears: "Ten years" };

const DataSection = ({ deviceServices }) => {
  const [progress, setProgress] = useState(null);
  const [message, setMessage] = useState("Each button replaces all data.");

  const runTask = async (task, options) => {
    setProgress(0);
    try {
      await task(await openStorage(deviceServices), options);
      setMessage("Done.");
    } catch (error) {
      setMessage(error.message);
    }
    setProgress(null);
  };

  return (
    <fieldset disabled={progress !== null}>
      <legend>Data</legend>
      {Object.entries(SIZE_LABELS).map(([size, label]) => (
        <button
          key={size}
          onClick={() => runTask(sampleDataApi.loadSampleData, { size, onProgress: setProgress })}
        >
          {label}
        </button>
      ))}
      <button onClick={() => runTask(sampleDataApi.eraseAllData)}>Erase everything</button>
      <p role="status">
        {progress === null ? (
          message
        ) : (
          <progress aria-label="Replacing data" value={progress || undefined} />
        )}
      </p>
    </fieldset>
  );
};

export default DataSection;
