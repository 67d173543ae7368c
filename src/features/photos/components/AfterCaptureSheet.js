import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../assets/theme/index.js";
import { AppText, Button, Row, Sheet, useAction } from "../../../components/index.js";
import { MediaImage } from "../../media/index.js";
import { MISSING_PHOTO_MESSAGE } from "../constants.js";
import { capturePhotos } from "./capturePhotos.js";

/**
 * Steps through `pairs`, those that lack an After. The system camera cannot show an overlay, so
 * each Before is shown here between shots.
 */
const AfterCaptureSheet = ({ jobId, pairs, onClose }) => {
  const styles = useStyles();
  const [totalCount] = useState(pairs.length);
  // Skipped pairs, and filled ones that `pairs` still holds until its query reloads.
  const [handledPairIds, setHandledPairIds] = useState([]);
  const remainingPairs = pairs.filter(({ pairId }) => !handledPairIds.includes(pairId));
  const pairIds = remainingPairs.map(({ pairId }) => pairId);

  const advancePairs = (pairCount) => {
    if (pairCount >= pairIds.length) onClose();
    else setHandledPairIds([...handledPairIds, ...pairIds.slice(0, pairCount)]);
  };
  const captureAction = useAction(async (services, source) =>
    advancePairs(await capturePhotos(services, { jobId, role: "after", pairIds }, source)),
  );

  if (remainingPairs.length === 0) return null;
  const { sharedFile, caption } = remainingPairs[0].before;
  const secondaryProps = { variant: "secondary", isCompact: true, style: styles.secondaryButton };

  return (
    <Sheet
      icon="camera"
      title={`After ${totalCount - pairIds.length + 1} of ${totalCount}`}
      subtitle="Stand where you took this Before"
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          <Row>
            <Button label="Skip" onPress={() => advancePairs(1)} {...secondaryProps} />
            <Button
              label="From library"
              onPress={() => captureAction.run("library")}
              {...secondaryProps}
            />
          </Row>
          <Button label="Take After" icon="camera" onPress={() => captureAction.run("camera")} />
        </View>
      }
    >
      <MediaImage
        fileName={sharedFile}
        label="Before photo to match"
        contentFit="contain"
        missingMessage={MISSING_PHOTO_MESSAGE}
        style={styles.image}
      />
      {caption ? <AppText numberOfLines={2}>{caption}</AppText> : null}
    </Sheet>
  );
};

export default AfterCaptureSheet;

const useStyles = createThemedStyles(({ colors }) => ({
  image: { aspectRatio: 8 / 7, borderRadius: RADII.field, backgroundColor: colors.background },
  footer: { gap: 10 },
  secondaryButton: { flex: 1 },
}));
