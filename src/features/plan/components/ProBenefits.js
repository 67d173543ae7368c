import { StyleSheet, View } from "react-native";
import { AppText, Icon, Row } from "../../../components/index.js";
import { PRO_BENEFITS } from "../constants.js";

const ProBenefits = () => (
  <View style={styles.list}>
    {PRO_BENEFITS.map((benefit) => (
      <Row key={benefit} gap={8}>
        <Icon name="checkmark-circle" color="successText" />
        <AppText style={styles.text}>{benefit}</AppText>
      </Row>
    ))}
  </View>
);

export default ProBenefits;

const styles = StyleSheet.create({ list: { gap: 8 }, text: { flex: 1 } });
