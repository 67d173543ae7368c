import { useProfile } from "../../profile/index.js";
import { getDistanceUnit } from "../lib/miles.js";

const useDistanceUnit = () => getDistanceUnit(useProfile());

export default useDistanceUnit;
