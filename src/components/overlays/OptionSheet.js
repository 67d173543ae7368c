import { useState } from "react";
import { View } from "react-native";
import { foldText } from "../../helpers/text.js";
import SearchField from "../forms/SearchField.js";
import RadioRow from "../lists/RadioRow.js";
import AppText from "../primitives/AppText.js";
import Sheet from "./Sheet.js";

const MIN_SEARCHABLE_OPTION_COUNT = 13;

/** Picks one of `options`, `[{ value, label, subtitle?, icon? }]`. */
const OptionSheet = ({ options, value, onSelect, onClose, ...sheetProps }) => {
  const [query, setQuery] = useState("");
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matches = options.filter(({ label, subtitle = "" }) =>
    foldText(`${label} ${subtitle}`).includes(foldText(query.trim())),
  );

  return (
    <Sheet
      isFullHeight={isSearchable}
      toolbar={isSearchable ? <SearchField label="Search" onChangeText={setQuery} /> : null}
      onClose={onClose}
      {...sheetProps}
    >
      <View role="radiogroup" aria-label={sheetProps.title}>
        {matches.map((option) => (
          <RadioRow
            key={String(option.value)}
            isSelected={option.value === value}
            icon={option.icon}
            title={option.label}
            subtitle={option.subtitle}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <AppText color="textMuted">Nothing matches that search.</AppText>}
    </Sheet>
  );
};

export default OptionSheet;
