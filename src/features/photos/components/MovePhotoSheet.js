import { StyleSheet, View } from "react-native";
import { AppText, Button, Sheet, showToast, useAction } from "../../../components/index.js";
import photoApi from "../api/photoApi.js";
import { OPPOSITE_ROLES } from "../constants.js";
import useJobPhotos from "../hooks/useJobPhotos.js";
import { listPairingCandidates } from "../lib/groupPhotos.js";
import { getPhotoName } from "../lib/photoLabels.js";
import PhotoTile from "./PhotoTile.js";

const MovePhotoSheet = ({ photo, onClose }) => {
  const candidates = listPairingCandidates(photo, useJobPhotos(photo.jobId).data?.pairs ?? []);
  const movePhotoAction = useAction(async (services, slot) => {
    await photoApi.movePhoto(services, photo.id, slot);
    showToast("Photo moved");
    onClose();
  });
  const renderButton = (label, role) => (
    <Button
      label={label}
      variant="secondary"
      isCompact
      onPress={() => movePhotoAction.run({ role })}
    />
  );

  return (
    <Sheet
      icon="swap-horizontal"
      title={`Move this ${getPhotoName(photo)}`}
      onClose={onClose}
      footer={
        <>
          {photo.role !== "before" && renderButton("Make it a new Before", "before")}
          {photo.role !== "extra" && renderButton("Make it an extra photo", "extra")}
        </>
      }
    >
      {candidates.length > 0 && (
        <>
          <AppText variant="secondary" color="textMuted">
            Tap the photo it belongs with. If that one already has a match, the two matches trade
            places.
          </AppText>
          <View style={styles.grid}>
            {candidates.map(({ candidate, number }) => (
              <View key={candidate.id} style={styles.cell}>
                <PhotoTile
                  photo={candidate}
                  role={candidate.role}
                  number={number}
                  onPress={() =>
                    movePhotoAction.run({
                      pairId: candidate.pairId,
                      role: OPPOSITE_ROLES[candidate.role],
                    })
                  }
                />
              </View>
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
};

export default MovePhotoSheet;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { width: "50%", flexDirection: "row", padding: 4 },
});
