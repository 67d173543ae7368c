import { StyleSheet } from "react-native";
import { Button, Row, useAction } from "../../../components/index.js";
import contactApi from "../../contact/api/contactApi.js";

const ACTIONS = [
  { label: "Call", icon: "call", field: "phone", methodName: "openCall" },
  { label: "Text", icon: "chatbubble", field: "phone", methodName: "openTextMessage" },
  { label: "Email", icon: "mail", field: "email", methodName: "openEmail" },
];

const ClientContactButtons = ({ client }) => {
  const actions = ACTIONS.filter(({ field }) => client[field]);
  const { run } = useAction((services, { field, methodName }) =>
    contactApi[methodName](services, client[field]),
  );

  if (actions.length === 0) return null;
  return (
    <Row style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.label}
          label={action.label}
          aria-label={`${action.label} ${client.name}`}
          icon={action.icon}
          variant="tinted"
          isCompact
          onPress={() => run(action)}
          style={styles.button}
        />
      ))}
    </Row>
  );
};

export default ClientContactButtons;

const styles = StyleSheet.create({
  row: { flexWrap: "wrap" },
  button: { flexGrow: 1, minWidth: "30%", paddingHorizontal: 6 },
});
