import { useWords } from '../../store/hooks';
import type { CourtStep } from '../../utils/court/courtSteps';
import { procedureName } from '../../utils/court/procedures';
import { venueName } from '../../utils/court/venues';
import { present, type Optional } from '../../utils/present';
import { Card } from '../components/Layout';
import { Fact } from '../components/Row';

/** What was recorded with a step in court. */
export function CourtStepFacts({ step }: { step: CourtStep }) {
  const words = useWords();
  const { t } = words;
  const fact = (label: string, value: Optional<string>) => (value ? { label, value } : null);
  const filing = step.kind === 'FILED' && step;
  const facts = present([
    filing && fact(venueName(words, filing.venue), procedureName(words, filing.procedure)),
    fact(t('court.formA.courtName'), filing && filing.courtName),
    fact(t('court.case.number'), filing && filing.number),
    fact(t('court.form.answerBy'), 'answerBy' in step && step.answerBy && words.day(step.answerBy)),
    fact(t('court.form.payBy'), 'payBy' in step && words.day(step.payBy)),
    fact(t('court.form.fee'), 'fee' in step && step.fee && words.money(step.fee)),
    fact(t('court.form.interest'), filing && filing.interest && words.money(filing.interest)),
  ]);
  if (facts.length === 0) return null;
  return (
    <Card gap="xs">
      {facts.map(({ label, value }) => (
        <Fact key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
