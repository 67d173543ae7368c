import { StyleSheet, View } from "react-native";
import { RADII, useTheme } from "../../assets/theme/index.js";
import Icon from "./Icon.js";

const IconBox = ({ icon, tone = "primary", size = 40 }) => {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.box, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
};

export default IconBox;

const styles = StyleSheet.create({
  box: { alignItems: "center", justifyContent: "center", borderRadius: RADII.field },
});
