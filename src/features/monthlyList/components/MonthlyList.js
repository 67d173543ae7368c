import { memo, useState } from "react";
import { FloatingButton, PagedList, Section } from "../../../components/index.js";
import { formatMonth, getYear } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import useMonthlyRows from "../hooks/useMonthlyRows.js";
import useYearSummary from "../hooks/useYearSummary.js";
import YearChips from "./YearChips.js";

// "recent" lists every year under this year's totals. Only "all" sums every row.
const RANGE_OPTIONS = [
  { value: "recent", label: "Recent" },
  { value: "all", label: "All" },
];

// Its props are the columns, because a changed month total gives every item a new identity.
const MonthlyRow = ({ renderRow, ...columns }) => renderRow(columns);
const MemoizedMonthlyRow = memo(MonthlyRow);

/**
 * Dated records by month, under a summary and a year filter. `listRows` and
 * `getYearSummary` come from createMonthlyQueries. `action` holds the floating button's props,
 * and `notice` is an element under the summary.
 */
const MonthlyList = ({
  name,
  listRows,
  getYearSummary,
  notice,
  emptyState,
  action,
  renderSummary,
  renderRow,
  formatMonthTotals,
}) => {
  const currentYear = getYear(useToday());
  const [filter, setFilter] = useState("recent");
  const filterYear = Number.isInteger(filter) ? filter : null;
  const summaryYear = filter === "recent" ? currentYear : filterYear;
  const { data: summary } = useYearSummary({ name, summaryYear, getYearSummary });
  const query = useMonthlyRows({ name, filterYear, listRows });
  const years = summary?.years ?? [];
  // The last record of the selected year was deleted or moved.
  if (filterYear && summary && !years.includes(filterYear)) setFilter("recent");

  const renderItem = ({ item: { monthTotals, ...columns }, index }) => {
    const row = <MemoizedMonthlyRow renderRow={renderRow} {...columns} />;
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
            {years.length > 0 ? renderSummary(summary) : null}
            {summary ? notice : null}
            {years.some((year) => year !== currentYear) || filter !== "recent" ? (
              <YearChips
                leadingOptions={RANGE_OPTIONS}
                years={years}
                value={filter}
                onChange={setFilter}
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

export default MonthlyList;
