import PanelSelect from "../PanelSelect.js";

const SETTINGS = [
  ["Clock", "is24Hour", { "12-hour": false, "24-hour": true }],
  ["Date order", "isDayFirst", { "Month first": false, "Day first": true }],
  ["First weekday", "firstWeekday", { Monday: 1, Sunday: 0, Saturday: 6 }],
];

const LocaleSection = ({ deviceServices: { locale } }) => (
  <fieldset>
    <legend>Region (relaunches the app)</legend>
    {SETTINGS.map(([label, name, valuesByOption]) => (
      <PanelSelect
        key={name}
        label={label}
        options={Object.keys(valuesByOption)}
        value={Object.keys(valuesByOption).find(
          (option) => valuesByOption[option] === locale.getDateConventions()[name],
        )}
        onChange={(option) => {
          locale.setDateConventions({ [name]: valuesByOption[option] });
          window.location.reload();
        }}
      />
    ))}
  </fieldset>
);

export default LocaleSection;
