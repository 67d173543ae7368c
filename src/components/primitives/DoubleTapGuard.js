import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import createEmitter from "../../helpers/createEmitter.js";

export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

const blockEmitter = createEmitter();
let lastTap = null;

export const recordTap = ({ pageX, pageY } = {}) => {
  // A screen reader's activation has no position.
  lastTap = pageX === undefined ? null : { pageX, pageY };
};

/** Briefly ignores touches at the position of the last tap. */
export const blockSecondTap = () => {
  if (lastTap) blockEmitter.emit(lastTap);
  lastTap = null;
};

/**
 * A tap often puts another control under the finger: Complete becomes Create invoice, and a sheet
 * closes above its screen's Save. This keeps the second tap of a double tap from pressing it.
 */
export const DoubleTapGuard = () => {
  const layerRef = useRef(null);
  const originRef = useRef(null);
  const [position, setPosition] = useState(null);

  // Measuring is asynchronous, so after a tap it could finish later than the second tap.
  const measureOrigin = () =>
    layerRef.current?.measure((x, y, width, height, pageX, pageY) => {
      originRef.current = { pageX, pageY };
    });
  useEffect(
    () =>
      blockEmitter.subscribe(({ pageX, pageY }) => {
        const origin = originRef.current;
        if (origin) setPosition({ left: pageX - origin.pageX, top: pageY - origin.pageY });
      }),
    [],
  );
  useEffect(() => {
    if (!position) return undefined;
    const timeoutId = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [position]);

  return (
    <View
      ref={layerRef}
      onLayout={measureOrigin}
      collapsable={false}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {position ? <View collapsable={false} style={[styles.blockedArea, position]} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { pointerEvents: "box-none", overflow: "hidden" },
  blockedArea: { position: "absolute", padding: DOUBLE_TAP_RADIUS, margin: -DOUBLE_TAP_RADIUS },
});
