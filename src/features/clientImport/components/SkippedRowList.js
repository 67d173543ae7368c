import { AppText, Card, PagedList, useArrayPages } from "../../../components/index.js";

/** `rowLabel` is what the file's format calls a row. */
const SkippedRowList = ({ skippedRows, rowLabel, header }) => (
  <PagedList
    query={useArrayPages(skippedRows)}
    keyExtractor={({ rowNumber }) => String(rowNumber)}
    header={header}
    emptyState={
      <AppText color="textMuted" isCentered>
        Nothing was skipped.
      </AppText>
    }
    renderItem={({ item }) => (
      <Card gap={2}>
        <AppText variant="bodyStrong">
          {rowLabel} {item.rowNumber}
        </AppText>
        <AppText>{item.reason}</AppText>
        {item.excerpt ? (
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {item.excerpt}
          </AppText>
        ) : null}
      </Card>
    )}
  />
);

export default SkippedRowList;
