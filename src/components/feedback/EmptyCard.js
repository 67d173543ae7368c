import Card from "../layout/Card.js";
import AppText from "../primitives/AppText.js";

/** The empty state of a Section. */
const EmptyCard = ({ message }) => (
  <Card>
    <AppText color="textMuted">{message}</AppText>
  </Card>
);

export default EmptyCard;
