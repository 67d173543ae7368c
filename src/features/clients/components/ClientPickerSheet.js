import { useState } from "react";
import { View } from "react-native";
import {
  AppText,
  Avatar,
  Button,
  QueryBoundary,
  RadioRow,
  SearchField,
  Sheet,
  StatusPill,
} from "../../../components/index.js";
import useClientOptions from "../hooks/useClientOptions.js";
import formatClientSummary from "../lib/formatClientSummary.js";

const PAGE_SIZE = 20;

/** Without `onRequestCreate`, it offers only existing clients. */
const ClientPickerSheet = ({
  title = "Client",
  selectedClientId,
  excludedClientId,
  emptyLabel,
  onSelect,
  onRequestCreate,
  onClose,
}) => {
  const [{ query, limit }, setFilter] = useState({ query: "", limit: PAGE_SIZE });
  // The row after `limit` only tells whether there are more.
  const clientsQuery = useClientOptions(query, limit);

  const emptyMessage = excludedClientId
    ? "No other clients."
    : "No clients yet. Add your first one.";

  const renderClients = (clients) => (
    <>
      <View role="radiogroup" aria-label="Client">
        {emptyLabel && !query ? (
          <RadioRow
            isSelected={!selectedClientId}
            title={emptyLabel}
            onPress={() => onSelect(null)}
          />
        ) : null}
        {clients
          .slice(0, limit)
          .filter(({ id }) => id !== excludedClientId)
          .map((client) => (
            <RadioRow
              key={client.id}
              aria-label={client.name}
              isSelected={client.id === selectedClientId}
              leading={<Avatar name={client.name} />}
              title={client.name}
              subtitle={formatClientSummary(client)}
              value={client.isArchived ? <StatusPill label="Archived" /> : null}
              onPress={() => onSelect(client)}
            />
          ))}
      </View>
      {clients.every(({ id }) => id === excludedClientId) && (
        <AppText color="textMuted" isCentered>
          {query.trim() ? "No client matches that search." : emptyMessage}
        </AppText>
      )}
      {clients.length > limit && (
        <Button
          label="Show more"
          variant="secondary"
          isCompact
          onPress={() => setFilter({ query, limit: limit + PAGE_SIZE })}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={title}
      isFullHeight
      toolbar={
        <>
          <SearchField
            label="Search clients"
            onChangeText={(text) => setFilter({ query: text, limit: PAGE_SIZE })}
          />
          {onRequestCreate ? (
            <Button
              label="Add client"
              icon="person-add"
              variant="tinted"
              isCompact
              onPress={() => onRequestCreate(query)}
            />
          ) : null}
        </>
      }
      onClose={onClose}
    >
      <QueryBoundary query={clientsQuery} isInline>
        {renderClients}
      </QueryBoundary>
    </Sheet>
  );
};

export default ClientPickerSheet;
