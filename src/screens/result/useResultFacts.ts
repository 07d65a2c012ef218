import { useState } from 'react';
import {
  resultAnswersSchema,
  withResultAnswers,
  type ResultAnswers,
} from '../../utils/flight/recheck';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import { useKeptValues, useResumedValues } from '../hooks/useUnfinished';

/**
 * The facts on a result, with the answers that are given there. Those are kept with the unfinished
 * check, so they outlast going back to the wizard and the app being stopped.
 */
export function useResultFacts(fromWizard: FlightFacts, claimId?: string) {
  const keeping = {
    id: { form: 'CHECK', claimId, part: 'RESULT' },
    schema: resultAnswersSchema,
  } as const;
  const resumed = useResumedValues(keeping);
  const [answers, setAnswers] = useState<ResultAnswers>(resumed ?? {});
  useKeptValues(keeping, answers, Object.keys(answers).length > 0);

  const answer = (given: ResultAnswers) => setAnswers({ ...answers, ...given });
  return [withResultAnswers(fromWizard, answers), answer] as const;
}
