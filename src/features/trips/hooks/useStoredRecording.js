import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import tripRecordingApi from "../api/tripRecordingApi.js";

const useStoredRecording = () => useDatabaseQuery(["tripRecording"], tripRecordingApi.getRecording);

export default useStoredRecording;
