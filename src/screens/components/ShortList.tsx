import { useState } from 'react';
import { LinkButton } from './Button';
import { Choices, type Option } from './Choices';
import { Stack } from './Layout';

type Props<Value> = {
  label: string;
  options: Option<Value>[];
  /** How many show until the passenger asks for the rest. */
  common: number;
  moreLabel: string;
  value: Value | null;
  onChange(value: Value): void;
};

/** A long list of choices that starts with the common ones. */
export function ShortList<Value>({ options, common, moreLabel, ...choices }: Props<Value>) {
  const isRareChoice = options.findIndex(option => option.value === choices.value) >= common;
  const [showsAll, setShowsAll] = useState(isRareChoice);
  return (
    <Stack>
      <Choices {...choices} options={showsAll ? options : options.slice(0, common)} />
      {!showsAll && options.length > common && (
        <LinkButton icon="chevron-down" label={moreLabel} onPress={() => setShowsAll(true)} />
      )}
    </Stack>
  );
}
