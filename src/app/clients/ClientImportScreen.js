import { useState } from "react";
import {
  Button,
  runWithProgress,
  Screen,
  ScreenScrollView,
  showDialog,
  useAction,
} from "../../components/index.js";
import { clientImportApi, ImportInstructions } from "../../features/clientImport/index.js";
import ClientImportReview from "./ClientImportReview.js";

const ClientImportScreen = () => {
  const [file, setFile] = useState(null);

  const chooseFileAction = useAction(async (services) => {
    const pickedFile = await services.documentPicker.pickDocument();
    if (!pickedFile) return;
    try {
      const preview = await runWithProgress("Reading the file", (progress) =>
        clientImportApi.previewFile(services, pickedFile.uri, progress),
      );
      setFile({ ...pickedFile, preview });
    } catch (error) {
      if (error.code !== "INVALID_CLIENT_FILE") throw error;
      // The message is a set of steps, which a toast would hide too soon.
      showDialog({
        title: "Can't import this file",
        message: error.userMessage,
        cancelLabel: "OK",
      });
    }
  });

  if (file)
    return <ClientImportReview key={file.uri} file={file} onChooseFile={chooseFileAction.run} />;
  return (
    <Screen
      title="Import clients"
      footer={
        <Button
          label="Choose file"
          icon="folder-open"
          isPending={chooseFileAction.isPending}
          onPress={chooseFileAction.run}
        />
      }
    >
      <ScreenScrollView>
        <ImportInstructions />
      </ScreenScrollView>
    </Screen>
  );
};

export default ClientImportScreen;
