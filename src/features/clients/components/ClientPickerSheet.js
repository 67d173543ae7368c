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
} from "../../../components/index.js";
import useClientOptions from "../hooks/useClientOptions.js";
import formatClientSummary from "../lib/formatClientSummary.js";

const PAGE_SIZE = 20;

const ClientPickerSheet = ({ selectedClientId, onSelect, onRequestCreate, onClose }) => {
  const [{ query, limit }, setFilter] = useState({ query: "", limit: PAGE_SIZE });
  // The row after `limit` only tells whether there are more.
  const clientsQuery = useClientOptions(query, limit);

  const renderClients = (clients) => (
    <>
      <View role="radiogroup" aria-label="Client">
        {clients.slice(0, limit).map((client) => (
          <RadioRow
            key={client.id}
            aria-label={client.name}
            isSelected={client.id === selectedClientId}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={formatClientSummary(client)}
            onPress={() => onSelect(client)}
          />
        ))}
      </View>
      {clients.length === 0 && (
        <AppText color="textMuted" isCentered>
          {query.trim() ? "No client matches that search." : "No clients yet. Add your first one."}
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
      title="Client"
      isFullHeight
      toolbar={
        <>
          <SearchField
            label="Search clients"
            onChangeText={(text) => setFilter({ query: text, limit: PAGE_SIZE })}
          />
          <Button
            label="Add client"
            icon="person-add"
            variant="tinted"
            isCompact
            onPress={() => onRequestCreate(query)}
          />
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
