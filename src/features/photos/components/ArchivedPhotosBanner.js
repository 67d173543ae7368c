import { Banner } from "../../../components/index.js";
import { joinWithAnd } from "../../../helpers/text.js";

/** Says where the full-size files of `photos` went, if any was removed to free space. */
const ArchivedPhotosBanner = ({ photos }) => {
  const names = [...new Set(photos.map(({ archiveName }) => archiveName))].filter(Boolean);
  if (names.length === 0) return null;
  return (
    <Banner
      icon="archive"
      message={`The full-size photos were moved to ${joinWithAnd(names.map((name) => `“${name}”`))}. This phone keeps small previews.`}
    />
  );
};

export default ArchivedPhotosBanner;
