import { useState } from 'react';
import { ChoiceField, type Option } from './Choices';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

type Props<Value> = {
  icon: IconName;
  label: string;
  hint?: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** Shows the current choice, and opens the others in a sheet. */
export function ChoiceRow<Value>({ icon, onChange, ...choices }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.options.find(option => option.value === choices.value);
  return (
    <>
      <Row
        icon={icon}
        label={choices.label}
        value={chosen?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <ChoiceField<Value>
            {...choices}
            onChange={value => {
              setIsOpen(false);
              onChange(value);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
