import { StyleSheet, View } from "react-native";
import { AppText, Icon, ListRow, Row, RowGroup, useAction } from "../../../components/index.js";
import contactApi from "../../contact/api/contactApi.js";

const ICONS_BY_FIELD = { phone: "call-outline", email: "mail-outline", notes: "key-outline" };

/** `children` are further rows. */
const ClientDetailsCard = ({ client, children }) => {
  const details = Object.entries(ICONS_BY_FIELD).filter(([field]) => client[field]);
  const directionsAction = useAction((services) =>
    contactApi.openDirections(services, client.address),
  );

  return (
    <RowGroup>
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map(([field, icon]) => (
            <Row key={field} gap={21} style={styles.detail}>
              <Icon name={icon} size={18} color="textMuted" />
              <AppText selectable style={styles.text}>
                {client[field]}
              </AppText>
            </Row>
          ))}
        </View>
      )}
      {client.address ? (
        <ListRow
          aria-label={`Directions to ${client.address}`}
          icon="navigate"
          title={client.address}
          subtitle="Directions"
          onPress={directionsAction.run}
        />
      ) : null}
      {children}
    </RowGroup>
  );
};

export default ClientDetailsCard;

const styles = StyleSheet.create({
  details: { gap: 10, paddingVertical: 12 },
  // Aligns the icon and the text with those of a ListRow.
  detail: { paddingLeft: 9 },
  text: { flex: 1 },
});
