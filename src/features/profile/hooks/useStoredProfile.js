import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import profileApi from "../api/profileApi.js";

const useStoredProfile = () => useDatabaseQuery(["profile"], profileApi.getProfile);

export default useStoredProfile;
