import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useAction } from "../../../components/index.js";
import { chooseImageSource } from "../../media/index.js";
import { EXTRAS_PER_ROW, PAIR_ROLES, PHOTO_ROLE_LABELS } from "../constants.js";
import { capturePhotos } from "./capturePhotos.js";
import PhotoTile from "./PhotoTile.js";

/** One row of buildGridRows: a pair, or up to EXTRAS_PER_ROW extras. */
const PhotoGridRow = ({ jobId, number, pair, extras, onPressPair, onPressPhoto }) => {
  const fillSlotAction = useAction(async (services, role) => {
    const source = await chooseImageSource(`Add the ${PHOTO_ROLE_LABELS[role]} photo`);
    if (source) await capturePhotos(services, { jobId, role, pairIds: [pair.pairId] }, source);
  });
  const openPair = () => onPressPair(jobId, pair.pairId);

  const renderSlot = (role) => (
    <PhotoTile
      key={role}
      photo={pair[role]}
      role={role}
      number={number}
      onPress={pair[role] ? openPair : () => fillSlotAction.run(role)}
    />
  );
  const renderExtra = (photo, index) =>
    photo ? (
      <PhotoTile
        key={index}
        photo={photo}
        role="extra"
        number={number + index}
        onPress={() => onPressPhoto(jobId, photo.id)}
      />
    ) : (
      <View key={index} style={styles.spacer} />
    );

  return (
    <View style={styles.row}>
      {pair
        ? PAIR_ROLES.map(renderSlot)
        : Array.from({ length: EXTRAS_PER_ROW }, (_, index) => renderExtra(extras[index], index))}
    </View>
  );
};

export default memo(PhotoGridRow);

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: 8 }, spacer: { flex: 1 } });
