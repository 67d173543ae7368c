import { useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Chip, Row, Screen, SegmentedControl, useAction } from "../../../../components/index.js";
import { useServices } from "../../../../services/hooks/useServices.js";
import shotApi from "../../api/shotApi.js";
import { PHOTO_ROLE_LABELS } from "../../constants.js";
import useCameraStatus from "../../hooks/useCameraStatus.js";
import useDeferredRemoval from "../../hooks/useDeferredRemoval.js";
import {
  advanceRun,
  createRun,
  getStep,
  recordShot,
  rewindRun,
  switchRole,
  zoomRun,
} from "../../lib/cameraRun.js";
import { flattenPhotos } from "../../lib/groupPhotos.js";
import { capturePhotos, storeShots } from "../capturePhotos.js";
import CameraFrame from "./CameraFrame.js";
import CameraMessage from "./CameraMessage.js";
import ShutterBar from "./ShutterBar.js";

const OVERLAY_OPTIONS = [
  { value: 0, label: "No overlay" },
  { value: 0.35, label: "Faint" },
  { value: 0.65, label: "Strong" },
];

/** A whole screen that takes a run of photos. `jobPhotos` is as from photoApi.listJobPhotos. */
const PhotoCamera = ({ jobId, problemId, initialRole, jobPhotos }) => {
  const navigation = useNavigation();
  const { Viewfinder } = useServices();
  const cameraStatus = useCameraStatus();
  const viewfinderRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [overlayOpacity, setOverlayOpacity] = useState(OVERLAY_OPTIONS[1].value);
  const [run, setRun] = useState(() => createRun(initialRole));
  const step = getStep(run, jobPhotos.pairs);
  const target = { jobId, problemId, role: run.role };

  const attachViewfinder = useCallback((viewfinder) => {
    viewfinderRef.current = viewfinder;
    if (!viewfinder) setIsReady(false);
  }, []);
  const shutterAction = useAction(async (services) => {
    const { pairId, replacedPhotoId, zoomLevel } = step;
    const photoId = await shotApi.takeShot(
      services,
      { ...target, pairId, replacedPhotoId, zoomLevel },
      viewfinderRef.current.takePicture,
    );
    setRun(recordShot(run, step, photoId));
    storeShots(services);
  });
  const libraryAction = useAction((services) =>
    capturePhotos(services, { ...target, pairIds: step.openPairIds }, "library"),
  );

  const messageName =
    (step.isFinished && "finished") ||
    (cameraStatus === "denied" && "denied") ||
    (hasFailed && "failed");
  // A finished shot sets the run, which would discard a change made in the meantime.
  const isShooting = shutterAction.isPending;
  const canAdvance = Boolean(step.before || step.replacedPhotoId);
  const forwardAction = canAdvance
    ? {
        label: step.replacedPhotoId ? "Keep" : "Skip",
        disabled: isShooting,
        onPress: () => setRun(advanceRun(run, step)),
      }
    : { label: "Done", variant: "primary", onPress: navigation.goBack };
  const hasLibrary = step.openPairIds?.length !== 0;
  // Leaving would stop the camera before it returns the photo.
  useDeferredRemoval(isShooting);

  const footer = (
    <>
      {run.role === "after" && !messageName && (
        <SegmentedControl
          options={OVERLAY_OPTIONS}
          value={overlayOpacity}
          onChange={setOverlayOpacity}
        />
      )}
      <ShutterBar
        step={step}
        previousPhoto={flattenPhotos(jobPhotos).find(({ id }) => id === step.previousPhotoId)}
        isDisabled={!isReady || isShooting}
        isBackDisabled={isShooting}
        forwardAction={forwardAction}
        onShoot={shutterAction.run}
        onBack={() => setRun(rewindRun(run, step))}
      />
      {problemId ? null : (
        <Row role="radiogroup" aria-label="Kind of photo" gap={8} style={styles.roles}>
          {Object.entries(PHOTO_ROLE_LABELS).map(([role, label]) => (
            <Chip
              key={role}
              role="radio"
              aria-checked={role === run.role}
              label={label}
              isSelected={role === run.role}
              disabled={isShooting}
              onPress={() => role !== run.role && setRun(switchRole(run, role, jobPhotos.pairs))}
            />
          ))}
        </Row>
      )}
    </>
  );
  const actions = [
    hasLibrary && { icon: "images-outline", label: "From library", onPress: libraryAction.run },
    {
      icon: isFlashOn ? "flash" : "flash-off-outline",
      label: isFlashOn ? "Turn flash off" : "Turn flash on",
      onPress: () => setIsFlashOn(!isFlashOn),
    },
  ];

  return (
    <Screen
      title={step.title}
      backButton="close"
      actions={messageName ? [] : actions}
      footer={footer}
    >
      {messageName ? (
        <CameraMessage
          name={messageName}
          step={step}
          onOpenLibrary={hasLibrary ? libraryAction.run : null}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <CameraFrame
          step={step}
          overlayOpacity={overlayOpacity}
          onZoom={(levelChange) => setRun(zoomRun(run, step, levelChange))}
        >
          {cameraStatus === "active" && (
            <Viewfinder
              ref={attachViewfinder}
              label={`Viewfinder: ${step.title}`}
              isFlashOn={isFlashOn}
              zoomLevel={step.zoomLevel}
              onReady={() => setIsReady(true)}
              onError={() => setHasFailed(true)}
            />
          )}
        </CameraFrame>
      )}
    </Screen>
  );
};

export default PhotoCamera;

const styles = StyleSheet.create({ roles: { justifyContent: "center" } });
