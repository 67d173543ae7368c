import { useState } from "react";
import { AppText, Button, QueryBoundary, Screen } from "../../components/index.js";
import {
  DocumentPreview,
  isThemeAvailable,
  ThemePicker,
  THEMES,
  useDocumentPreview,
  useShareDocumentAction,
} from "../../features/documents/index.js";
import { FREE_QUOTAS } from "../../features/plan/index.js";

const SCREEN_TITLES = {
  report: "Job report",
  invoice: "Invoice PDF",
  estimate: "Estimate PDF",
  statement: "Statement PDF",
};

const formatFreePlanNote = ({ type, themeName, remainingPdfCount, isPdfCreated }) => {
  if (isPdfCreated) return "Sharing this PDF again is free.";
  if (!isThemeAvailable(themeName, false))
    return `Sharing in ${THEMES[themeName].label} needs Pro.`;
  if (type === "statement") return "Statements don't count toward your free PDFs.";
  return `${remainingPdfCount} of ${FREE_QUOTAS.pdfs} free PDFs left this month.`;
};

const LoadedPreview = ({ type, id, preview }) => {
  const { content, defaultThemeName, isPro, remainingPdfCount } = preview;
  const [themeName, setThemeName] = useState(defaultThemeName);
  const { run, isPending, isPdfCreated } = useShareDocumentAction({ type, id, themeName, content });

  return (
    <Screen
      title={SCREEN_TITLES[type]}
      footer={
        <>
          <ThemePicker value={themeName} isPro={isPro} onChange={setThemeName} />
          {isPro ? null : (
            <AppText variant="caption" color="textMuted" isCentered>
              {formatFreePlanNote({ type, themeName, remainingPdfCount, isPdfCreated })}
            </AppText>
          )}
          <Button label="Share PDF" icon="share-outline" isPending={isPending} onPress={run} />
        </>
      }
    >
      <DocumentPreview preview={preview} themeName={themeName} />
    </Screen>
  );
};

const DocumentPreviewScreen = ({ route }) => {
  const { type, id } = route.params;
  const query = useDocumentPreview(type, id);
  return (
    <QueryBoundary query={query} screenTitle={SCREEN_TITLES[type]}>
      {(preview) => <LoadedPreview type={type} id={id} preview={preview} />}
    </QueryBoundary>
  );
};

export default DocumentPreviewScreen;
