import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  Button,
  Field,
  IconButton,
  Row,
  runFieldTask,
  showActionSheet,
  useAction,
} from "../../../components/index.js";
import importLogo from "../api/importLogo.js";
import useLogoUri from "../hooks/useLogoUri.js";
import BusinessLogo from "./BusinessLogo.js";

/** Resolves to `{ uri }`, or to nothing when the user cancels. */
const pickLogoFile = ({ documentPicker, imagePicker, platform }) => {
  const pickFile = () => documentPicker.pickDocument({ type: "image/*" });
  // Android's file picker lists the phone's photos too.
  if (platform !== "ios") return pickFile();
  const pickPhoto = async () => (await imagePicker.pickPhotos(1))[0];
  return showActionSheet({
    title: "Logo",
    actions: [
      { label: "Choose from Photos", icon: "images", onPress: pickPhoto },
      { label: "Choose from Files", icon: "folder", onPress: pickFile },
    ],
  });
};

const LogoField = ({ control }) => {
  const { field } = useController({ control, name: "logoUri" });
  const savedUri = useLogoUri();
  const uri = field.value === undefined ? savedUri : field.value;

  const pickAction = useAction((services) =>
    runFieldTask(control, async () => {
      const file = await pickLogoFile(services);
      // Imported now, so that an unreadable file is rejected before the form is saved.
      if (file) field.onChange(await importLogo(services, file.uri));
    }),
  );

  return (
    <Field label="Logo (optional)">
      <Row>
        <BusinessLogo uri={uri} placeholderIcon="image" />
        <Button
          label={uri ? "Change logo" : "Add logo"}
          variant="secondary"
          isCompact
          isPending={pickAction.isPending}
          onPress={pickAction.run}
          style={styles.pickButton}
        />
        {uri ? (
          <IconButton
            icon="trash-outline"
            label="Remove logo"
            size={20}
            color="dangerText"
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </Row>
    </Field>
  );
};

export default LogoField;

const styles = StyleSheet.create({ pickButton: { flex: 1 } });
