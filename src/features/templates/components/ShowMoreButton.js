import { TextButton } from "../../../components/index.js";

// Mounting all 300 items of the largest template would block the screen for seconds.
export const ITEMS_PER_PAGE = 40;

const ShowMoreButton = ({ itemCount, shownCount, onChange }) =>
  itemCount > shownCount ? (
    <TextButton label="Show more" onPress={() => onChange(shownCount + ITEMS_PER_PAGE)} />
  ) : null;

export default ShowMoreButton;
