import { memo } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../../assets/theme/index.js";
import Icon from "./Icon.js";
import useToneStyles from "./useToneStyles.js";

const IconBox = ({ icon, tone = "primary", size = 40 }) => (
  <Icon
    name={icon}
    size={size / 2}
    tone={tone}
    style={[styles.box, useToneStyles()[tone], { width: size, height: size, lineHeight: size }]}
  />
);

export default memo(IconBox);

const styles = StyleSheet.create({
  box: { flexShrink: 0, textAlign: "center", borderRadius: RADII.field },
});
