import { memo, useState } from "react";
import { FilterChips, FloatingButton, PagedList, Section } from "../../../components/index.js";
import { useDatabaseQuery, usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatMonth, getYear } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";

const YearChips = ({ years, ...props }) => {
  const options = years.map((year) => ({ value: year, label: String(year) }));
  return (
    <FilterChips label="Year" options={[{ value: null, label: "All" }, ...options]} {...props} />
  );
};
const MemoizedYearChips = memo(YearChips);

// Its props are the columns, because a changed month total gives every item a new identity.
const LedgerRow = ({ renderRow, ...columns }) => renderRow(columns);
const MemoizedLedgerRow = memo(LedgerRow);

/**
 * Dated records by month, under one year's summary and a year filter. `listRows` and
 * `getYearSummary` come from createLedgerQueries. `action` holds the floating button's props.
 */
const LedgerList = ({
  name,
  listRows,
  getYearSummary,
  header,
  emptyState,
  action,
  renderSummary,
  renderRow,
  formatMonthTotals,
}) => {
  const today = useToday();
  const [filterYear, setFilterYear] = useState(null);
  const summaryYear = filterYear ?? getYear(today);
  const { data: summary } = useDatabaseQuery(
    [name, "summary", summaryYear],
    (services) => getYearSummary(services, summaryYear),
    { keepsPreviousData: true },
  );
  const query = usePagedQuery([name, "rows", filterYear], (services, page) =>
    listRows(services, { ...page, year: filterYear }),
  );
  const years = summary?.years ?? [];
  // The last record of the selected year was deleted or moved.
  if (filterYear && summary && !years.includes(filterYear)) setFilterYear(null);

  const renderItem = ({ item: { monthTotals, ...columns }, index }) => {
    const row = <MemoizedLedgerRow renderRow={renderRow} {...columns} />;
    if (query.items[index - 1]?.monthTotals.month === monthTotals.month) return row;
    return (
      <Section title={formatMonth(columns.date)} detail={formatMonthTotals(monthTotals)}>
        {row}
      </Section>
    );
  };

  return (
    <>
      <PagedList
        query={query}
        header={
          <>
            {header}
            {years.length > 0 ? renderSummary(summary) : null}
            {years.some((year) => year !== summary.year) || filterYear ? (
              <MemoizedYearChips years={years} value={filterYear} onChange={setFilterYear} />
            ) : null}
          </>
        }
        emptyState={emptyState}
        renderItem={renderItem}
      />
      {action && query.items.length > 0 ? <FloatingButton {...action} /> : null}
    </>
  );
};

export default LedgerList;
