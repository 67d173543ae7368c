import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import Card from "../layout/Card.js";
import Divider from "../layout/Divider.js";

/** A card with a divider between its children. */
const RowGroup = ({ children }) => (
  <Card gap={0} style={styles.card}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;

const styles = StyleSheet.create({ card: { paddingVertical: 3 } });
