import ListRow from "./ListRow";
import RadioMark from "./RadioMark";
import RowGroup from "./RowGroup";

/** A radio group. Each of `options` is `{ value, title, subtitle, icon }`. */
export default function OptionList({ label, options, selectedValue, onSelect }) {
  return (
    <RowGroup role="radiogroup" aria-label={label} isInset>
      {options.map(({ value, ...rowProps }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          accessory={<RadioMark isChecked={value === selectedValue} />}
          onPress={() => onSelect(value)}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
