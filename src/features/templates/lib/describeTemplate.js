import { formatCount, joinDetails } from "../../../helpers/text.js";

/** "10 items · 4 must do" */
const describeTemplate = ({ itemCount, requiredItemCount }) =>
  joinDetails(
    formatCount(itemCount, "item"),
    requiredItemCount > 0 && `${requiredItemCount} must do`,
  );

export default describeTemplate;
