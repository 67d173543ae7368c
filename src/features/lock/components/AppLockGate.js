import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FullScreenMessage } from "../../../components/index.js";
import { useServices } from "../../../services/hooks/useServices.js";
import useAppLock from "../hooks/useAppLock.js";

/**
 * Covers `children` while the app is locked or in the task switcher. They are mounted at the first
 * unlock and stay mounted, so a half-filled form persists across the lock.
 */
const AppLockGate = ({ children }) => {
  const { backButton } = useServices();
  const { isLocked, hasUnlocked, isCovered, requestUnlock } = useAppLock();

  useEffect(() => {
    if (!isLocked) return undefined;
    // Neither the keyboard nor the back button may reach the covered screen.
    Keyboard.dismiss();
    return backButton.subscribe(() => {});
  }, [backButton, isLocked]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.coveredContent]}
      >
        {hasUnlocked ? children : null}
      </View>
      {isCovered ? (
        <View role="dialog" aria-label="Doneslip is locked" style={StyleSheet.absoluteFill}>
          <FullScreenMessage
            icon="lock-closed"
            title={isLocked ? "Doneslip is locked" : "Doneslip"}
            message={isLocked ? "Use your face, fingerprint or passcode to open it." : null}
            actions={[isLocked && { label: "Unlock", onPress: requestUnlock }]}
          />
        </View>
      ) : null}
    </>
  );
};

export default AppLockGate;

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Not display: none, which would discard the layout and the scroll positions.
  coveredContent: { opacity: 0, pointerEvents: "none" },
});
