import { useWords } from '../../store/hooks';
import { gapAirport, gapSetting } from '../../utils/check/readings';
import type { GapName } from '../../utils/check/story';
import { gapTexts, wordingOf } from '../../utils/check/wording';
import { GapInput } from './GapInput';
import type { StepProps } from './StepFrame';

type Props = StepProps & { name: GapName; onDirection?(): void };

/** One of the wizard's questions on how early or late something was. */
export function GapField({ name, form, onDirection }: Props) {
  const words = useWords();
  const { values } = form;
  return (
    <GapInput
      {...form.field(name)}
      {...wordingOf(name, values, words)}
      city={words.city(gapAirport(values, name))}
      texts={gapTexts(name, values)}
      gap={values[name]}
      setting={gapSetting(values, name)}
      focusNow={name === 'delay'}
      onChange={gap => form.change({ [name]: gap })}
      onDirection={onDirection}
    />
  );
}
