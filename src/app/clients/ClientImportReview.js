import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import {
  Button,
  FilterChips,
  ListRow,
  RowGroup,
  runWithProgress,
  Screen,
  Section,
  showToast,
  TextButton,
  useAction,
  useDiscardGuard,
} from "../../components/index.js";
import {
  clientImportApi,
  ImportPreview,
  useEntrySelection,
} from "../../features/clientImport/index.js";
import { formatNumber } from "../../helpers/numbers.js";
import { formatCount, joinDetails } from "../../helpers/text.js";

const describeEntries = (entries) => {
  const duplicateCount = entries.filter(({ match }) => match).length;
  return joinDetails(
    `${formatNumber(entries.length - duplicateCount)} new`,
    duplicateCount > 0 && formatCount(duplicateCount, "duplicate"),
  );
};

/** The second step of ClientImportScreen. `file` is `{ name, preview }`. */
const ClientImportReview = ({ file, onChooseFile }) => {
  const navigation = useNavigation();
  const { tables } = file.preview;
  const [preview, setPreview] = useState(file.preview);
  const selection = useEntrySelection(preview.entries);
  const selectedCount = selection.selectedEntries.length;
  const isImportedRef = useRef(false);
  useDiscardGuard(selection.hasChoices || preview !== file.preview, () => isImportedRef.current);

  const previewAction = useAction(async (services, table) =>
    setPreview(
      await runWithProgress("Updating the list", (progress) =>
        clientImportApi.previewTable(services, table, progress),
      ),
    ),
  );
  const changeRole = (changedColumns, role) => {
    const columns = preview.table.columns.map((column, index) =>
      changedColumns.some((changed) => changed.index === index) ? { ...column, role } : column,
    );
    previewAction.run({ ...preview.table, columns });
  };
  const selectSheet = (name) => {
    if (name === preview.table.sheetName) return;
    selection.clearChoices();
    previewAction.run(tables.find(({ sheetName }) => sheetName === name));
  };

  const importAction = useAction(async (services) => {
    const addedCount = await runWithProgress("Adding clients", (progress) =>
      clientImportApi.importClients(services, selection.selectedEntries, progress),
    );
    isImportedRef.current = true;
    showToast(`Added ${formatCount(addedCount, "client")}`);
    navigation.goBack();
  });

  return (
    <Screen
      title="Import clients"
      footer={
        <Button
          label={
            selectedCount > 0 ? `Add ${formatCount(selectedCount, "client")}` : "Nothing to add"
          }
          isDisabled={selectedCount === 0}
          isPending={importAction.isPending}
          onPress={importAction.run}
        />
      }
    >
      <ImportPreview
        preview={preview}
        selection={selection}
        fileCard={
          <>
            <RowGroup>
              <ListRow
                icon="document-text"
                title={file.name}
                subtitle={describeEntries(preview.entries)}
                trailing={
                  <TextButton label="Change" aria-label="Change file" onPress={onChooseFile} />
                }
              />
            </RowGroup>
            {tables.length > 1 && (
              <Section title={`Importing 1 of ${tables.length} sheets`}>
                <FilterChips
                  label="Sheet"
                  options={tables.map(({ sheetName }) => ({ value: sheetName, label: sheetName }))}
                  value={preview.table.sheetName}
                  onChange={selectSheet}
                />
              </Section>
            )}
          </>
        }
        onChangeRole={changeRole}
      />
    </Screen>
  );
};

export default ClientImportReview;
