import { PortalProvider } from "@gorhom/portal";
import { createContext, Fragment, useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import createEmitter from "../../helpers/createEmitter.js";
import { DoubleTapGuard } from "../primitives/DoubleTapGuard.js";

export const OverlayStackContext = createContext(null);
/** Whether no overlay covers the subtree. It is false outside the provider, as on the lock screen. */
export const IsTopLayerContext = createContext(false);

const requestEmitter = createEmitter();
let nextRequestId = 0;

/**
 * Mounts `renderOverlay(close)` above the app, from code that is not a component.
 * Resolves to the value passed to `close`.
 */
export const openOverlay = (renderOverlay) =>
  new Promise((resolve) => requestEmitter.emit({ id: nextRequestId++, renderOverlay, resolve }));

const RequestedOverlays = () => {
  const [requests, setRequests] = useState([]);
  useEffect(() => requestEmitter.subscribe((added) => setRequests((all) => [...all, added])), []);

  return requests.map((request) => (
    <Fragment key={request.id}>
      {request.renderOverlay((result) => {
        setRequests((all) => all.filter((other) => other !== request));
        request.resolve(result);
      })}
    </Fragment>
  ));
};

/**
 * Hosts sheets and dialogs in the app's own view tree. React Native's Modal opens a separate
 * window, which the lock screen and toasts could not cover.
 */
export const OverlayProvider = ({ children }) => {
  const [overlayIds, setOverlayIds] = useState([]);
  const stack = useMemo(() => ({ topOverlayId: overlayIds.at(-1), setOverlayIds }), [overlayIds]);

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <RequestedOverlays />
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          <IsTopLayerContext value={overlayIds.length === 0}>{children}</IsTopLayerContext>
        </View>
      </PortalProvider>
      <DoubleTapGuard />
    </OverlayStackContext>
  );
};

const styles = StyleSheet.create({ content: { flex: 1 } });
