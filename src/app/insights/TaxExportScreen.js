import { Button, QueryBoundary, Screen, ScreenScrollView } from "../../components/index.js";
import { YearChips } from "../../features/monthlyList/index.js";
import {
  ArchiveContents,
  ExportChangeNotice,
  ExportChecklist,
  SalesTaxSection,
  TaxHero,
  TaxPeriodsSection,
  TaxYearTotals,
  useTaxExportAction,
  useTaxSummary,
} from "../../features/taxExport/index.js";

const TaxExportScreen = ({ navigation, route }) => {
  const query = useTaxSummary(route.params?.year);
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
    <Screen title="Taxes" footer={exportButton}>
      <QueryBoundary query={query}>
        {(summary) => (
          <ScreenScrollView>
            <YearChips
              label="Tax year"
              years={summary.years}
              value={summary.year}
              onChange={(year) => navigation.setParams({ year })}
            />
            <ExportChangeNotice summary={summary} />
            <TaxHero summary={summary} />
            <ExportChecklist summary={summary} />
            <TaxPeriodsSection summary={summary} />
            <SalesTaxSection summary={summary} />
            <TaxYearTotals summary={summary} />
            <ArchiveContents summary={summary} />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
};

export default TaxExportScreen;
