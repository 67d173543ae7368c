import { useState } from "react";
import {
  Button,
  FilterChips,
  QueryBoundary,
  Screen,
  ScreenScrollView,
} from "../../components/index.js";
import {
  ArchiveContents,
  TaxYearTotals,
  useTaxExportAction,
  useTaxSummary,
} from "../../features/taxExport/index.js";

const TaxExportScreen = () => {
  const [selectedYear, setSelectedYear] = useState(null);
  const query = useTaxSummary(selectedYear);
  const exportAction = useTaxExportAction();
  const exportButton = query.data && (
    <Button
      label={`Export ${query.data.year}`}
      icon="share-outline"
      isPending={exportAction.isPending}
      onPress={() => exportAction.run(query.data)}
    />
  );

  return (
    <Screen title="Tax export" footer={exportButton}>
      <QueryBoundary query={query}>
        {(summary) => (
          <ScreenScrollView>
            <FilterChips
              label="Tax year"
              options={summary.years.map((year) => ({ value: year, label: String(year) }))}
              value={summary.year}
              onChange={setSelectedYear}
            />
            <TaxYearTotals summary={summary} />
            <ArchiveContents summary={summary} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default TaxExportScreen;
