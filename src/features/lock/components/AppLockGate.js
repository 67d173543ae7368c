import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { FullScreenMessage } from "../../../components/index.js";
import createStore from "../../../helpers/createStore.js";
import { AppCoveredContext } from "../../../services/hooks/useIsAppCovered.js";
import { ServicesContext, useServices } from "../../../services/hooks/useServices.js";
import useAppLock from "../hooks/useAppLock.js";
import guardServices from "../lib/guardServices.js";

/**
 * Covers `children` while the app is locked or in the task switcher. They are mounted at the first
 * unlock and stay mounted, so a half-filled form persists across the lock.
 */
const AppLockGate = ({ children }) => {
  const services = useServices();
  const { backButton } = services;
  const { isLocked, hasUnlocked, isCovered, requestUnlock } = useAppLock();
  const [coverStore] = useState(() => createStore({ isCovered }));
  const guardedServices = useMemo(
    () => guardServices(services, coverStore),
    [coverStore, services],
  );

  useLayoutEffect(() => coverStore.updateState({ isCovered }), [coverStore, isCovered]);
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
        <ServicesContext value={guardedServices}>
          <AppCoveredContext value={isCovered}>{hasUnlocked ? children : null}</AppCoveredContext>
        </ServicesContext>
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
