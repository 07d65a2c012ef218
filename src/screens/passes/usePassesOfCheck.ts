import * as v from 'valibot';
import { broughtByPasses, passSchema, type FromPasses } from '../../utils/check/passes';
import type { Checked } from '../../utils/claims/matter';
import { useResumedValues } from '../hooks/useUnfinished';

const keptPassesSchema = v.object({ passes: v.array(passSchema) });

/** What the passes read during this check bring to its claim. */
export function usePassesOfCheck(checked: Checked): FromPasses {
  const kept = useResumedValues({ id: { form: 'CHECK' }, schema: keptPassesSchema });
  return broughtByPasses(kept?.passes ?? [], checked.matter.facts, checked.flightNumber);
}
