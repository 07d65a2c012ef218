import { ChoiceCard, type Option } from './Choices';
import { Field, type FieldProps } from './Field';

type Props<Value> = FieldProps & {
  options: Option<Value>[];
  value: Value[];
  onChange(value: Value[]): void;
};

/** Any of several, each on its own card. */
export function CheckboxField<Value>({ options, value: chosen, onChange, ...field }: Props<Value>) {
  return (
    <Field {...field}>
      {options.map(({ value, ...option }) => (
        <ChoiceCard
          key={option.label}
          {...option}
          role="checkbox"
          checked={chosen.includes(value)}
          onPress={() => onChange(toggled(chosen, value))}
        />
      ))}
    </Field>
  );
}

export function toggled<Value>(chosen: Value[], value: Value): Value[] {
  return chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value];
}
