import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup } from "../../../components/index.js";
import ROUTES from "../../../navigators/routeNames.js";
import { useProfile } from "../hooks/useProfile.js";

/** Onboarding does not ask for contact details, and an issued document never gains them. */
const MissingContactRow = () => {
  const navigation = useNavigation();
  const { phone, email } = useProfile();
  if (phone || email) return null;

  return (
    <RowGroup>
      <ListRow
        icon="call"
        title="Add your phone or email"
        subtitle="Do it before issuing, so it's printed."
        onPress={() => navigation.navigate(ROUTES.BUSINESS_PROFILE)}
      />
    </RowGroup>
  );
};

export default MissingContactRow;
