/** `options` is an array of strings. */
const PanelSelect = ({ label, options, value, onChange }) => (
  <label>
    {label}
    <select value={value} onChange={(event) => onChange(event.target.value)}>
      {options.map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);

export default PanelSelect;
