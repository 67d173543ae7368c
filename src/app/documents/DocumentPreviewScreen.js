import { useState } from "react";
import { AppText, Button, QueryBoundary, Screen, SwitchRow } from "../../components/index.js";
import {
  DocumentPreview,
  isThemeAvailable,
  ThemePicker,
  THEMES,
  useDocumentPreview,
  useShareDocumentAction,
} from "../../features/documents/index.js";
import { FREE_QUOTAS } from "../../features/plan/index.js";
import { formatCount } from "../../helpers/text.js";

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

const LoadedPreview = ({ request, preview, onChangeHasReports }) => {
  const { type } = request;
  const { content, defaultThemeName, isPro, remainingPdfCount, reportCount } = preview;
  const [themeName, setThemeName] = useState(defaultThemeName);
  const { run, isPending, isPdfCreated } = useShareDocumentAction({
    ...request,
    themeName,
    content,
  });

  return (
    <Screen
      title={SCREEN_TITLES[type]}
      footer={
        <>
          {reportCount > 0 && (
            <SwitchRow
              title={
                reportCount === 1
                  ? "Include the job report"
                  : `Include ${formatCount(reportCount, "job report")}`
              }
              value={request.hasReports}
              onChange={onChangeHasReports}
            />
          )}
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
  const [hasReports, setHasReports] = useState(false);
  const request = { type, id, hasReports };
  const query = useDocumentPreview(request);
  return (
    <QueryBoundary query={query} screenTitle={SCREEN_TITLES[type]}>
      {(preview) => (
        <LoadedPreview request={request} preview={preview} onChangeHasReports={setHasReports} />
      )}
    </QueryBoundary>
  );
};

export default DocumentPreviewScreen;
