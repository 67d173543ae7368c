import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

// `zoom` is a fraction of the lens's maximum, which the library does not report. Android multiplies
// the maximum by it, and iOS raises the maximum to its power.
const ZOOM_VALUES = Platform.select({
  android: [0, 0.18, 0.25, 0.35, 0.5],
  ios: [0, 0.08, 0.15, 0.23, 0.32],
});

// Android then writes the sensor's JPEG, with its EXIF orientation, without decoding it.
const PICTURE_OPTIONS = { quality: 0.92, skipProcessing: true };

/**
 * The back camera, which runs while this is mounted and fills its parent. In a 3:4 parent, the
 * photo shows exactly what the viewfinder does, and is landscape when the phone is held sideways.
 * After `onReady`, `ref.takePicture()` resolves to the URI of a JPEG in the cache.
 */
const Viewfinder = ({ ref, label, isFlashOn, zoomLevel, onReady, onError }) => {
  const cameraRef = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      takePicture: async () => (await cameraRef.current.takePictureAsync(PICTURE_OPTIONS)).uri,
    }),
    [],
  );

  return (
    <CameraView
      ref={cameraRef}
      accessible
      accessibilityLabel={label}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      flash={isFlashOn ? "on" : "off"}
      zoom={ZOOM_VALUES[zoomLevel]}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default Viewfinder;
