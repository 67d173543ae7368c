import { useState } from "react";
import { ListRow, RowAmount, RowGroup, Section, useCurrency } from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";

const hasTaxableSales = ({ taxCents, taxableCents }) => taxCents !== 0 || taxableCents !== 0;

/** Newest first, from the last quarter or month with taxable sales. Without any, it renders nothing. */
const SalesTaxSection = ({ summary: { months, quarters } }) => {
  const { formatAmount } = useCurrency();
  const { taxLabel } = getTaxRegion(useProfile());
  const [isByMonth, setIsByMonth] = useState(false);
  const lastMonth = months.findLast(hasTaxableSales)?.lastMonth;
  if (!lastMonth) return null;
  const ranges = (isByMonth ? months : quarters).filter(
    ({ firstMonth }) => firstMonth <= lastMonth,
  );

  return (
    <Section
      title={`${taxLabel} collected`}
      action={{
        label: isByMonth ? "By quarter" : "By month",
        onPress: () => setIsByMonth(!isByMonth),
      }}
    >
      <RowGroup>
        {ranges.reverse().map(({ label, taxableCents, taxCents }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={`On ${formatAmount(taxableCents)} of taxable sales`}
            value={<RowAmount amountCents={taxCents} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default SalesTaxSection;
