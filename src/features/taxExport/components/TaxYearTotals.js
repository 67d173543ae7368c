import {
  AmountRow,
  AppText,
  Card,
  Divider,
  RowGroup,
  Section,
  useCurrency,
} from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import { formatDistance, useDistanceUnit } from "../../trips/index.js";
import VehicleRow from "./VehicleRow.js";

const Footnote = (props) => <AppText variant="secondary" color="textMuted" {...props} />;

const TaxYearTotals = ({ summary }) => {
  const { income, expenses, coveredExpenses, mileage, vehicle, deductionCents } = summary;
  const { formatAmount } = useCurrency();
  const unit = useDistanceUnit();
  const { taxLabel } = getTaxRegion(useProfile());

  return (
    <>
      <Section title="Income">
        <Card gap={8}>
          <AmountRow label="Payments received" amountCents={income.receivedCents} />
          {income.refundCents < 0 && <AmountRow label="Refunds" amountCents={income.refundCents} />}
          {income.returnedCents < 0 && (
            <AmountRow label="Returned payments" amountCents={income.returnedCents} />
          )}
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
        <RowGroup>
          <VehicleRow
            summary={summary}
            title="Work vehicle"
            subtitle={
              vehicle.totalMiles === null
                ? "Odometer readings and commuting"
                : `${formatDistance(vehicle.totalMiles, unit)} driven in all`
            }
          />
        </RowGroup>
      </Section>
    </>
  );
};

export default TaxYearTotals;
