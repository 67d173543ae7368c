import { useMemo, useState } from "react";
import {
  Card,
  OptionSheet,
  PagedList,
  PickerButton,
  useArrayPages,
} from "../../../components/index.js";
import { COLUMN_ROLE_LABELS } from "../constants.js";
import listDataColumns from "../lib/table/listDataColumns.js";
import { buildExcerpt } from "../lib/words.js";

const ROLE_OPTIONS = Object.entries(COLUMN_ROLE_LABELS).map(([value, label]) => ({ value, label }));

/** The columns that have values, each with a picker for its role. */
const ColumnList = ({ columns, header, onChangeRole }) => {
  const [editedColumn, setEditedColumn] = useState(null);
  const items = useMemo(() => listDataColumns(columns), [columns]);

  return (
    <>
      <PagedList
        query={useArrayPages(items)}
        keyExtractor={({ index }) => String(index)}
        header={header}
        renderItem={({ item }) => (
          <Card>
            <PickerButton
              label={item.label}
              hint={`Example: ${buildExcerpt(item.example)}`}
              valueText={item.role === "ignored" ? null : COLUMN_ROLE_LABELS[item.role]}
              placeholder={COLUMN_ROLE_LABELS.ignored}
              onPress={() => setEditedColumn(item)}
            />
          </Card>
        )}
      />
      {editedColumn ? (
        <OptionSheet
          title={editedColumn.label}
          subtitle="What does this column hold?"
          options={ROLE_OPTIONS}
          value={editedColumn.role}
          onSelect={(role) => onChangeRole([editedColumn], role)}
          onClose={() => setEditedColumn(null)}
        />
      ) : null}
    </>
  );
};

export default ColumnList;
