import { useAppState, useWords } from '../../store/hooks';
import { contactToEdit, detailsForm } from '../../utils/claims/detailsForm';
import { contactOf, type Checked } from '../../utils/claims/matter';
import { detailsKnownFor, rememberedDetails } from '../../utils/claims/newClaim';
import { usePassesOfCheck } from '../passes/usePassesOfCheck';

/** What a new claim's form starts from: a claim on the same flight, or else passes and the last claim. */
export function useFirstDetails(checked: Checked) {
  const words = useWords();
  const claims = useAppState(state => state.claims);
  const { attachments, ...onPasses } = usePassesOfCheck(checked);

  const contact = contactToEdit(contactOf(checked.matter), words);
  const known = detailsKnownFor(checked, [...claims.values()]);
  const remembered = rememberedDetails([...claims.values()]);
  const [nameOnPass] = onPasses.passengerNames;
  const hasPassNames = nameOnPass !== undefined;
  const suggested = hasPassNames ? { ...remembered, ...onPasses } : { ...onPasses, ...remembered };

  return {
    values: detailsForm(checked.matter.facts.passengers, contact, known ?? suggested),
    contact,
    attachments,
    nameOnPass,
    areFromPasses: !known && hasPassNames,
    areRemembered: !known && Boolean(remembered),
  };
}
