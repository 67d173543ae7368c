import { useNavigation } from "@react-navigation/native";
import { RowGroup } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import useMissingLegs from "../hooks/useMissingLegs.js";
import MissingTripsRow from "./MissingTripsRow.js";

/** Renders nothing while every recent drive is logged. */
const MissingTripsNotice = () => {
  const navigation = useNavigation();
  const { data: legs = [] } = useMissingLegs();
  if (legs.length === 0) return null;
  return (
    <RowGroup>
      <MissingTripsRow legs={legs} onPress={() => navigation.navigate(ROUTES.MISSING_TRIPS)} />
    </RowGroup>
  );
};

export default MissingTripsNotice;
