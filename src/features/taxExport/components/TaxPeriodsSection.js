import { ListRow, RowAmount, RowGroup, Section, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { joinDetails } from "../../../helpers/text.js";
import { showSetAsideSheet } from "./SetAsideSheet.js";

const TaxPeriodsSection = ({ summary }) => {
  const { year, periods, setAsidePct } = summary;
  const { formatAmount } = useCurrency();
  const hasPct = setAsidePct !== null;
  const yearRow = {
    label: `All of ${year}`,
    profitCents: summary.profitCents,
    setAsideCents: hasPct ? sumBy(periods, (period) => period.setAsideCents) : null,
  };

  return (
    <Section
      title={hasPct ? `Your ${setAsidePct}% set-aside` : "Profit by period"}
      action={{ label: hasPct ? "Change" : "Set aside for tax", onPress: showSetAsideSheet }}
    >
      <RowGroup>
        {[...periods, yearRow].map(({ label, endDate, dueDate, profitCents, setAsideCents }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={joinDetails(
              hasPct &&
                `${formatAmount(Math.abs(profitCents))} ${profitCents < 0 ? "loss" : "profit"}`,
              dueDate && `Due ${formatShortDate(dueDate, endDate)}`.replaceAll(" ", "\u00a0"),
            )}
            value={<RowAmount amountCents={setAsideCents ?? profitCents} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default TaxPeriodsSection;
