import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ListRow, RowGroup, Section, TextButton, useCurrency } from "../../../components/index.js";
import { formatShortDate, formatWeekdayDate } from "../../../helpers/dates.js";
import { joinDetails, toSingleLine } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { PROPERTY_KINDS } from "../constants.js";
import { useProperties } from "../hooks/useProperties.js";
import { formatJobPrice, getDefaultPrice } from "../lib/jobPrice.js";
import { buildNewPropertyValues, getCommonKind } from "../lib/propertySchema.js";

const PREVIEW_COUNT = 6;

const describeStatus = (
  { name, isArchived, feedTitle, address },
  { nextJobAt, dueDate } = {},
  today,
) => {
  if (isArchived) return "Archived";
  if (feedTitle) return `Follows “${feedTitle}”`;
  if (nextJobAt) return `Next visit ${formatWeekdayDate(nextJobAt, today)}`;
  if (dueDate) return `Due again ${formatShortDate(dueDate, today)}`;
  return address === name ? null : toSingleLine(address);
};

/** Renders nothing for a client without properties. `schedules` holds `{ nextJobAt, dueDate }` by property id. */
const ClientPropertiesSection = ({ clientId, schedules }) => {
  const navigation = useNavigation();
  const { openProperty } = useRecordNavigation();
  const { formatAmount } = useCurrency();
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PREVIEW_COUNT);
  const { data: properties = [] } = useProperties(clientId);
  if (properties.length === 0) return null;

  const { pluralLabel, noun } = PROPERTY_KINDS[getCommonKind(properties)];
  return (
    <Section
      title={joinDetails(pluralLabel, properties.length)}
      action={{
        label: "Add",
        "aria-label": `Add ${noun}`,
        onPress: () =>
          navigation.navigate(ROUTES.PROPERTY_FORM, {
            clientId,
            ...buildNewPropertyValues(properties),
          }),
      }}
    >
      <RowGroup>
        {properties.slice(0, visibleCount).map((property) => (
          <ListRow
            key={property.id}
            icon={PROPERTY_KINDS[property.kind].icon}
            tone={property.isArchived ? "neutral" : "primary"}
            title={property.name}
            subtitle={joinDetails(
              property.plate ?? formatJobPrice(getDefaultPrice(property), formatAmount),
              describeStatus(property, schedules?.[property.id], today),
            )}
            onPress={() => openProperty(property.id)}
          />
        ))}
      </RowGroup>
      {properties.length > visibleCount && (
        <TextButton
          label={`Show all ${properties.length}`}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </Section>
  );
};

export default ClientPropertiesSection;
