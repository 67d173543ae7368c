import { useState } from "react";
import { Banner, SegmentedControl } from "../../../components/index.js";
import { formatNumber } from "../../../helpers/numbers.js";
import { hasNameColumn } from "../lib/parseClientFile.js";
import ColumnList from "./ColumnList.js";
import EntryList from "./EntryList.js";
import OmittedColumnsCard from "./OmittedColumnsCard.js";
import SkippedRowList from "./SkippedRowList.js";

/** `fileCard` is the element above the tabs. `onChangeRole(columns, role)` gets items of listDataColumns. */
const ImportPreview = ({
  preview: { table, entries, skippedRows },
  selection,
  fileCard,
  onChangeRole,
}) => {
  const [tab, setTab] = useState(hasNameColumn(table) ? "clients" : "columns");
  const tabs = [
    { value: "clients", label: "Clients" },
    table.columns && { value: "columns", label: "Columns" },
    { value: "skipped", label: `Skipped ${formatNumber(skippedRows.length)}` },
  ].filter(Boolean);

  const header = (
    <>
      {fileCard}
      <SegmentedControl options={tabs} value={tab} onChange={setTab} />
      {hasNameColumn(table) ? null : (
        <Banner
          tone="warning"
          icon="alert-circle"
          message="Which column holds your clients' names? Set it to Name under Columns."
        />
      )}
      {tab === "clients" && table.columns ? (
        <OmittedColumnsCard
          columns={table.columns}
          onKeep={(columns) => onChangeRole(columns, "notes")}
        />
      ) : null}
    </>
  );

  if (tab === "columns")
    return <ColumnList columns={table.columns} header={header} onChangeRole={onChangeRole} />;
  if (tab === "clients")
    return <EntryList entries={entries} selection={selection} header={header} />;
  return (
    <SkippedRowList
      skippedRows={skippedRows}
      rowLabel={table.format === "vCard" ? "Contact" : "Row"}
      header={header}
    />
  );
};

export default ImportPreview;
