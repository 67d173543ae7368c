import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Row, showActionSheet, showToast, useAction } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import { isAwaitingAfter } from "../lib/groupPhotos.js";
import AfterCaptureSheet from "./AfterCaptureSheet.js";
import { capturePhotos, captureUntilCancelled } from "./capturePhotos.js";

/** The ways to add several photos to a job. `pairs` is as from photoApi.listJobPhotos. */
const CaptureButtons = ({ jobId, pairs }) => {
  const [isMatchingAfters, setIsMatchingAfters] = useState(false);
  const awaitingPairs = pairs.filter(isAwaitingAfter);

  const captureAction = useAction(async (services, role, source) => {
    if (source === "library") {
      await capturePhotos(services, { jobId, role }, source);
      return;
    }
    const photoCount = await captureUntilCancelled(services, { jobId, role });
    if (photoCount > 0) showToast(`${formatCount(photoCount, "photo")} added`);
  });

  const showMoreOptions = () =>
    showActionSheet({
      title: "Add photos",
      actions: [
        {
          label: "Befores from library",
          subtitle: "Each one starts a pair",
          icon: "images",
          onPress: () => captureAction.run("before", "library"),
        },
        {
          label: "Take extra photos",
          subtitle: "Damage, details, anything without a pair",
          icon: "camera",
          onPress: () => captureAction.run("extra", "camera"),
        },
        {
          label: "Extras from library",
          icon: "albums",
          onPress: () => captureAction.run("extra", "library"),
        },
      ],
    });
  const moreOptionsAction = useAction(showMoreOptions);

  return (
    <>
      {awaitingPairs.length > 0 && (
        <Button
          label={`Take ${formatCount(awaitingPairs.length, "After")}`}
          icon="camera"
          variant="tinted"
          isCompact
          onPress={() => setIsMatchingAfters(true)}
        />
      )}
      <Row gap={8}>
        <Button
          label="Take Befores"
          icon="camera-outline"
          variant={pairs.length === 0 ? "tinted" : "secondary"}
          isCompact
          onPress={() => captureAction.run("before", "camera")}
          style={styles.mainButton}
        />
        <Button
          label="More"
          aria-label="More ways to add photos"
          icon="images-outline"
          variant="secondary"
          isCompact
          onPress={moreOptionsAction.run}
        />
      </Row>
      {isMatchingAfters ? (
        <AfterCaptureSheet
          jobId={jobId}
          pairs={awaitingPairs}
          onClose={() => setIsMatchingAfters(false)}
        />
      ) : null}
    </>
  );
};

export default CaptureButtons;

const styles = StyleSheet.create({ mainButton: { flex: 1 } });
