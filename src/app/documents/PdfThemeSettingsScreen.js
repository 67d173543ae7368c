import { useState } from "react";
import { Button, QueryBoundary, Screen, showToast, useAction } from "../../components/index.js";
import {
  documentApi,
  DocumentPreview,
  isThemeAvailable,
  ThemePicker,
  THEMES,
  useThemePreview,
} from "../../features/documents/index.js";
import { showUpgradeSheet } from "../../features/plan/index.js";

const SCREEN_TITLE = "PDF theme";

const LoadedSettings = ({ preview }) => {
  const { defaultThemeName, isPro } = preview;
  const [themeName, setThemeName] = useState(defaultThemeName);
  const { label } = THEMES[themeName];
  const isDefault = themeName === defaultThemeName;

  const saveAction = useAction(async (services) => {
    if (!isThemeAvailable(themeName, isPro) && !(await showUpgradeSheet("themes"))) return;
    await documentApi.setDefaultTheme(services, themeName);
    showToast(`New PDFs start in ${label}`);
  });

  return (
    <Screen
      title={SCREEN_TITLE}
      footer={
        <>
          <ThemePicker value={themeName} isPro={isPro} onChange={setThemeName} />
          <Button
            label={isDefault ? `${label} is your default` : `Make ${label} my default`}
            icon={isDefault ? "checkmark" : undefined}
            isDisabled={isDefault}
            isPending={saveAction.isPending}
            onPress={saveAction.run}
          />
        </>
      }
    >
      <DocumentPreview preview={preview} themeName={themeName} />
    </Screen>
  );
};

const PdfThemeSettingsScreen = () => {
  const query = useThemePreview();
  return (
    <QueryBoundary query={query} screenTitle={SCREEN_TITLE}>
      {(preview) => <LoadedSettings preview={preview} />}
    </QueryBoundary>
  );
};

export default PdfThemeSettingsScreen;
