import { useState } from "react";
import { FilterChips, FloatingButton, PagedList, Section } from "../../../components/index.js";
import { useDatabaseQuery, usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatMonth, getYear } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";

const buildYearOptions = (years) => [
  { value: null, label: "All" },
  ...years.map((year) => ({ value: year, label: String(year) })),
];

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

  const renderItem = ({ item, index }) => {
    const row = renderRow(item);
    if (query.items[index - 1]?.monthTotals.month === item.monthTotals.month) return row;
    return (
      <Section title={formatMonth(item.date)} detail={formatMonthTotals(item.monthTotals)}>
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
              <FilterChips
                label="Year"
                options={buildYearOptions(years)}
                value={filterYear}
                onChange={setFilterYear}
              />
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
