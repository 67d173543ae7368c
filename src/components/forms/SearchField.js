import { useState } from "react";
import { StyleSheet } from "react-native";
import IconButton from "../primitives/IconButton.js";
import Input from "./Input.js";

/** Holds its own text, so typing never waits for the results to render. */
const SearchField = ({ label, onChangeText, ...props }) => {
  const [text, setText] = useState("");
  const changeText = (nextText) => {
    setText(nextText);
    onChangeText(nextText);
  };

  return (
    <Input
      label={label}
      placeholder={label}
      icon="search"
      value={text}
      onChangeText={changeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        text ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={18}
            color="textMuted"
            onPress={() => changeText("")}
            style={styles.clearButton}
          />
        ) : null
      }
      {...props}
    />
  );
};

export default SearchField;

const styles = StyleSheet.create({ clearButton: { marginRight: -12 } });
