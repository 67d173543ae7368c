import { ListRow, RowGroup } from "../../../components/index.js";
import { useProfile } from "../hooks/useProfile.js";

/** Onboarding does not ask for contact details, and an issued document never gains them. */
const MissingContactRow = ({ onPress }) => {
  const { phone, email } = useProfile();
  if (phone || email) return null;

  return (
    <RowGroup>
      <ListRow
        icon="call"
        title="Add your phone or email"
        subtitle="Do it before issuing, so it's printed."
        onPress={onPress}
      />
    </RowGroup>
  );
};

export default MissingContactRow;
