import { StyleSheet } from "react-native";
import { AppText, Avatar, Card, Divider, Icon, Row } from "../../../components/index.js";
import { ContactButtons } from "../../contact/index.js";

const ICONS_BY_FIELD = {
  phone: "call-outline",
  email: "mail-outline",
  address: "location-outline",
};

const ClientContactCard = ({ client }) => {
  const { name, phone, email, address } = client;
  const details = Object.entries(ICONS_BY_FIELD).filter(([field]) => client[field]);
  return (
    <Card>
      <Row gap={12}>
        <Avatar name={name} size={52} />
        <AppText role="heading" variant="subtitle" style={styles.text}>
          {name}
        </AppText>
      </Row>
      <Divider />
      {details.map(([field, icon]) => (
        <Row key={field}>
          <Icon name={icon} size={18} color="textMuted" />
          <AppText selectable style={styles.text}>
            {client[field]}
          </AppText>
        </Row>
      ))}
      {details.length === 0 && (
        <AppText color="textMuted">
          Add a phone or address to call, text and get directions in one tap.
        </AppText>
      )}
      <ContactButtons clientName={name} phone={phone} email={email} address={address} />
    </Card>
  );
};

export default ClientContactCard;

const styles = StyleSheet.create({ text: { flex: 1 } });
