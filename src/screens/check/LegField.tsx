import { useWords } from '../../store/hooks';
import type { Answers } from '../../utils/check/answers';
import { routeEntered } from '../../utils/check/trip';
import { placesOf } from '../../utils/directory/places';
import { legsOf } from '../../utils/directory/route';
import { ChoiceField } from '../components/Choices';
import type { StepProps } from './StepFrame';

export function useLegNames(answers: Answers): string[] {
  const words = useWords();
  return legsOf(routeEntered(answers)).map(leg => words.route(placesOf({ ...leg, via: [] })));
}

export function LegField({ label, form }: StepProps & { label: string }) {
  const options = useLegNames(form.values).map((name, index) => ({ value: index, label: name }));
  return (
    <ChoiceField
      label={label}
      options={options}
      value={form.values.leg}
      onChange={leg => form.change({ leg })}
    />
  );
}
