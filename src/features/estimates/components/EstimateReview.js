import {
  AmountRow,
  AppText,
  Button,
  Card,
  Icon,
  ListRow,
  RowAmount,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  useCurrency,
} from "../../../components/index.js";
import { EstimatePhotosSection } from "../../photos/index.js";
import { DocumentTextSections, TotalRows } from "../../pricing/index.js";
import { computeLineCents } from "../../pricing/lib/computeTotals.js";
import { describeLine } from "../../pricing/lib/describeLine.js";
import { groupLinesByOption } from "../../pricing/lib/lineOptions.js";
import { splitDescription } from "../../savedItems/lib/describeItem.js";
import {
  getEstimateKindLabel,
  listDepositDueRows,
  getSelectionError,
} from "../lib/estimateRules.js";
import PriceChangeRows from "./PriceChangeRows.js";

const CONTROLS_BY_OPTION_TYPE = {
  choice: { role: "radio", selectedIcon: "radio-button-on", icon: "radio-button-off" },
  addOn: { role: "checkbox", selectedIcon: "checkbox", icon: "square-outline" },
};

const ReviewRow = ({ line, onPress }) => {
  const { formatAmount } = useCurrency();
  const { title, detail } = splitDescription(line.description);
  const isPlainQuantity = line.qty === 1 && !line.unit;
  const { role, icon, selectedIcon } = CONTROLS_BY_OPTION_TYPE[line.optionType] ?? {};
  const controlProps = role && {
    role,
    "aria-checked": line.isSelected,
    leading: (
      <Icon
        name={line.isSelected ? selectedIcon : icon}
        size={26}
        color={line.isSelected ? "primaryText" : "textMuted"}
      />
    ),
    trailing: null,
    onPress,
  };
  return (
    <ListRow
      title={title}
      subtitle={isPlainQuantity ? detail : describeLine(line, formatAmount).subtitle}
      value={<RowAmount amountCents={computeLineCents(line)} />}
      {...controlProps}
    />
  );
};

/** The screen that the client reads before signing. `onToggleOption` receives a line's index. */
const EstimateReview = ({ estimate, onToggleOption, onContinue }) => {
  const { lines, totalCents } = estimate;
  const selectionError = getSelectionError(lines);
  const footer = (
    <>
      {estimate.earlierTotalCents === null ? (
        <AmountRow label="Total" amountCents={totalCents} isEmphasized />
      ) : (
        <PriceChangeRows estimate={estimate} />
      )}
      {selectionError ? (
        <AppText variant="secondary" color="textMuted">
          {selectionError}
        </AppText>
      ) : null}
      <Button label="Continue to sign" isDisabled={Boolean(selectionError)} onPress={onContinue} />
    </>
  );

  return (
    <Screen
      title={`Your ${getEstimateKindLabel(estimate).toLowerCase()}`}
      backButton="close"
      footer={footer}
    >
      <ScreenScrollView>
        {groupLinesByOption(lines).map((group) => (
          <Section key={group.heading} title={group.heading}>
            <RowGroup>
              {group.lines.map((line, position) => (
                <ReviewRow
                  key={position}
                  line={line}
                  onPress={() => onToggleOption(lines.indexOf(line))}
                />
              ))}
            </RowGroup>
          </Section>
        ))}
        {estimate.discountValue > 0 || estimate.taxPct > 0 || estimate.depositValue > 0 ? (
          <Card gap={6}>
            <TotalRows document={estimate} />
            {listDepositDueRows(estimate).map((row) => (
              <AmountRow key={row.label} {...row} />
            ))}
          </Card>
        ) : null}
        <EstimatePhotosSection estimateId={estimate.id} isReadOnly />
        <DocumentTextSections document={estimate} />
      </ScreenScrollView>
    </Screen>
  );
};

export default EstimateReview;
