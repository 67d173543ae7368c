import { useNavigation } from "@react-navigation/native";
import { useRef, useState, useSyncExternalStore } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../../assets/theme/index.js";
import {
  confirmAction,
  Screen,
  useAction,
  useDiscardGuard,
  useLayoutSize,
} from "../../../components/index.js";
import { getPhotoName } from "../../photos/index.js";
import markupApi from "../api/markupApi.js";
import createMarkupController from "../lib/createMarkupController.js";
import AnnotationTextSheet from "./AnnotationTextSheet.js";
import flattenAndSaveMarkup from "./flattenAndSaveMarkup.js";
import MarkupCanvas from "./MarkupCanvas.js";
import MarkupContextBar from "./MarkupContextBar.js";
import MarkupToolbar from "./MarkupToolbar.js";

const confirmRemoval = () =>
  confirmAction({
    title: "Remove all markup?",
    message:
      "The photo goes back to the original. Anything you blurred shows again in what you share.",
    confirmLabel: "Remove",
    isDestructive: true,
  });

/** A whole screen. `markup` is as from markupApi.getMarkup. */
const MarkupEditor = ({ markup: { photo, annotations: savedAnnotations, blurTextureUri } }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const [viewport, handleLayout] = useLayoutSize();
  const [controller] = useState(() => createMarkupController(photo, savedAnnotations));
  const state = useSyncExternalStore(controller.store.subscribe, controller.store.getState);
  const hasChanges = state.history.length > 0;
  const isSavedRef = useRef(false);
  useDiscardGuard(hasChanges, () => isSavedRef.current);

  const saveAndClose = async (services, annotations) => {
    if (annotations.length > 0) await flattenAndSaveMarkup(services, photo, annotations);
    else if (photo.markedFile) await markupApi.removeMarkup(services, photo.id);
    isSavedRef.current = true;
    navigation.goBack();
  };
  const saveMarkupAction = useAction((services) =>
    hasChanges ? saveAndClose(services, state.annotations) : navigation.goBack(),
  );
  const removeMarkupAction = useAction(async (services) => {
    if (await confirmRemoval()) await saveAndClose(services, []);
  });

  return (
    <Screen
      title={getPhotoName(photo)}
      backButton="close"
      actions={[{ label: "Save", onPress: saveMarkupAction.run }]}
      footer={<MarkupToolbar controller={controller} state={state} />}
    >
      <View style={styles.body}>
        <View onLayout={handleLayout} style={styles.viewport}>
          {viewport ? (
            <MarkupCanvas {...{ controller, state, photo, blurTextureUri, viewport }} />
          ) : null}
        </View>
        <MarkupContextBar
          controller={controller}
          state={state}
          onRemoveMarkup={photo.markedFile ? removeMarkupAction.run : null}
        />
      </View>
      {state.editedText ? (
        <AnnotationTextSheet
          initialText={state.editedText.text}
          onSubmit={controller.submitText}
          onClose={controller.cancelText}
        />
      ) : null}
    </Screen>
  );
};

export default MarkupEditor;

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, backgroundColor: colors.photoBackground },
  viewport: { flex: 1, overflow: "hidden" },
}));
