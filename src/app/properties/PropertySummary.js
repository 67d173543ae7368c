import { ListRow, RowGroup, useCurrency } from "../../components/index.js";
import { useClient } from "../../features/clients/index.js";
import { PROPERTY_KINDS } from "../../features/properties/index.js";
import { formatJobPrice, getDefaultPrice } from "../../features/properties/lib/jobPrice.js";
import { RebookRuleRow } from "../../features/retention/index.js";
import { formatTime, toInstant } from "../../helpers/dates.js";
import { joinDetails, toSingleLine } from "../../helpers/text.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import { useToday } from "../../services/hooks/useClock.js";

const PropertySummary = ({ property }) => {
  const { openClient } = useRecordNavigation();
  const { formatAmount } = useCurrency();
  const today = useToday();
  const { clientId, plate, accessNotes, defaultStartMinute } = property;
  const { data: client } = useClient(clientId);
  const address = toSingleLine(property.address ?? client?.address);
  const usualJobText = joinDetails(
    property.defaultTitle,
    formatJobPrice(getDefaultPrice(property), formatAmount),
    defaultStartMinute !== null && formatTime(toInstant(today, defaultStartMinute)),
  );

  return (
    <RowGroup>
      <ListRow
        icon={PROPERTY_KINDS[property.kind].icon}
        title={property.name}
        subtitle={joinDetails(plate, address !== property.name && address)}
      />
      <ListRow icon="person" title={client?.name} onPress={() => openClient(clientId)} />
      {accessNotes ? (
        <ListRow icon="key" tone="warning" title={accessNotes} subtitle="Only you see this" />
      ) : null}
      {usualJobText ? <ListRow icon="briefcase" title={usualJobText} subtitle="Usual job" /> : null}
      {property.isArchived ? null : <RebookRuleRow clientId={clientId} propertyId={property.id} />}
    </RowGroup>
  );
};

export default PropertySummary;
