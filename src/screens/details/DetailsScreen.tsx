import { useState } from 'react';
import { useActions, useServices, useWords } from '../../store/hooks';
import {
  detailsAndCostsSchema,
  detailsFormSchema,
  keptDetailsSchema,
  NOBODY,
  readDetailsForm,
  type DetailsForm,
} from '../../utils/claims/detailsForm';
import { mayHaveCostsOnTop, type ClaimDraft } from '../../utils/claims/newClaim';
import { AfterOpening } from '../components/AfterOpening';
import { LinkButton } from '../components/Button';
import { YesNoField } from '../components/Choices';
import { FormScreen } from '../components/FormScreen';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { useDoubleCheck } from '../hooks/useDoubleCheck';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimRoutes, ScreenProps } from '../navigation/routes';
import { AddresseeFields, PassengerFields } from './DetailsFields';
import { useFirstDetails } from './useFirstDetails';

export function DetailsScreen({ navigation, route }: ScreenProps<'Details'>) {
  const { checked } = route.params;
  const { t } = useWords();
  const { ids } = useServices();
  const { createClaim, isClaimedAlready } = useActions();
  const doubleCheck = useDoubleCheck();
  const task = useTask();
  const [claimId] = useState(() => ids.next());
  const first = useFirstDetails(checked);
  const { contact, attachments } = first;
  const [isRemembered, setIsRemembered] = useState(first.areRemembered);
  const asksForCosts = mayHaveCostsOnTop(checked);

  const save = (draft: ClaimDraft, { hasCosts }: DetailsForm) =>
    task.save(async () => {
      await createClaim(draft);
      const screens: (keyof ClaimRoutes)[] =
        asksForCosts && hasCosts ? ['Claim', 'Costs', 'Cost'] : ['Claim'];
      navigation.reset({
        index: screens.length,
        routes: [{ name: 'Home' }, ...screens.map(name => ({ name, params: { claimId } }))],
      });
    });

  function submit(values: DetailsForm) {
    const draft = { id: claimId, checked, attachments, ...readDetailsForm(values, contact) };
    const doubt = isClaimedAlready(draft) && {
      title: t('doubts.sameClaim.title'),
      body: t('doubts.sameClaim.body'),
    };
    return doubleCheck.unlessDoubted(doubt, () => save(draft, values));
  }

  const form = useForm({
    initialValues: first.values,
    schema: asksForCosts ? detailsAndCostsSchema : detailsFormSchema,
    keeping: { id: { form: 'CHECK', part: 'DETAILS' }, schema: keptDetailsSchema(first.values) },
    onSubmit: submit,
  });

  function forget() {
    form.change({ ...NOBODY, claimant: first.nameOnPass ?? '' });
    setIsRemembered(false);
  }

  return (
    <FormScreen title={t('details.title')} submitLabel={t('details.save')} form={form} task={task}>
      {asksForCosts && (
        <YesNoField
          label={t('details.hasCosts')}
          hint={t('details.hasCostsHint')}
          problem={form.field('hasCosts').problem}
          value={form.values.hasCosts}
          onChange={hasCosts => form.change({ hasCosts })}
        />
      )}
      <Text color="muted">{t('details.intro')}</Text>
      {first.areFromPasses && <Notice tone="info" text={t('passes.checkNames')} />}
      {isRemembered && (
        <Notice tone="info" text={t('own.remembered')}>
          <LinkButton label={t('own.forget')} onPress={forget} />
        </Notice>
      )}
      <PassengerFields form={form} matter={checked.matter} />
      <AfterOpening>
        <AddresseeFields form={form} contact={contact} />
      </AfterOpening>
      {doubleCheck.sheet}
    </FormScreen>
  );
}
