import { useActions, useWords } from '../../store/hooks';
import { detailsForm, detailsFormSchema, readDetailsForm } from '../../utils/claims/details';
import { TextField } from '../components/Field';
import { FormScreen } from '../components/FormScreen';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { AddresseeFields, PassengerFields } from './DetailsFields';

export function EditDetailsScreen({ claim, navigation }: ClaimScreenProps<'EditDetails'>) {
  const { t } = useWords();
  const { editClaim } = useActions();
  const task = useTask();
  const form = useForm({
    initialValues: detailsForm(claim.facts.passengers, claim.contact, claim.details),
    schema: detailsFormSchema,
    onSubmit: values =>
      task.save(async () => {
        await editClaim(claim.id, readDetailsForm(values, claim.contact));
        navigation.popTo('Claim', { claimId: claim.id });
      }),
  });

  return (
    <FormScreen
      title={t('claim.menu.editDetails')}
      submitLabel={t('common.saveChanges')}
      form={form}
      task={task}
    >
      <TextField
        {...form.textField('caseNumber')}
        label={t('details.caseNumber')}
        hint={t('details.caseNumberHint')}
        autoCapitalize="characters"
      />
      <PassengerFields form={form} />
      <AddresseeFields form={form} contact={claim.contact} />
    </FormScreen>
  );
}
