import {
  AmountRow,
  AppText,
  Card,
  Divider,
  HeroCard,
  Section,
  useCurrency,
} from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import { formatDistance, MissingRateBanner, useDistanceUnit } from "../../trips/index.js";

const Footnote = (props) => <AppText variant="secondary" color="textMuted" {...props} />;

const TaxYearTotals = ({ summary }) => {
  const { year, income, expenses, coveredExpenses, mileage, deductionCents, profitCents } = summary;
  const { formatAmount } = useCurrency();
  const unit = useDistanceUnit();
  const { taxLabel } = getTaxRegion(useProfile());

  return (
    <>
      <HeroCard
        label={`${profitCents < 0 ? "Loss" : "Profit"} in ${year}`}
        figure={formatAmount(profitCents)}
        detail="Gross receipts less deductions"
      />
      {mileage.isRateMissing ? <MissingRateBanner year={year} /> : null}
      <Section title="Income">
        <Card gap={8}>
          <AmountRow label="Payments received" amountCents={income.receivedCents} />
          {income.refundCents < 0 && <AmountRow label="Refunds" amountCents={income.refundCents} />}
          <AmountRow label={`${taxLabel} collected`} amountCents={-income.taxCents} />
          <Divider />
          <AmountRow label="Gross receipts" amountCents={income.grossReceiptsCents} isEmphasized />
          {income.tipCents > 0 && (
            <Footnote>{`Includes ${formatAmount(income.tipCents)} in tips.`}</Footnote>
          )}
        </Card>
      </Section>
      <Section title="Deductions">
        <Card gap={8}>
          <AmountRow label="Expenses" amountCents={expenses.deductibleCents} />
          <AmountRow
            label={`Mileage, ${formatDistance(mileage.miles, unit)}`}
            amountCents={mileage.valueCents}
          />
          <Divider />
          <AmountRow label="Total" amountCents={deductionCents} isEmphasized />
          {coveredExpenses.amountCents > 0 && (
            <Footnote>
              {`${formatAmount(coveredExpenses.amountCents)} of fuel and vehicle upkeep isn't added, because the mileage rate covers it.`}
            </Footnote>
          )}
        </Card>
      </Section>
    </>
  );
};

export default TaxYearTotals;
