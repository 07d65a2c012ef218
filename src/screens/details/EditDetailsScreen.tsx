import { useActions, useWords } from '../../store/hooks';
import {
  contactToEdit,
  detailsForm,
  detailsFormSchema,
  readDetailsForm,
} from '../../utils/claims/detailsForm';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { AddresseeFields, PassengerFields } from './DetailsFields';

export function EditDetailsScreen({ claim, navigation }: ClaimScreenProps<'EditDetails'>) {
  const words = useWords();
  const { t } = words;
  const { editClaim } = useActions();
  const task = useTask();
  const contact = contactToEdit(claim.contact, words);
  const form = useForm({
    initialValues: detailsForm(claim.journey.passengers, contact, claim.details),
    schema: detailsFormSchema,
    onSubmit: values =>
      task.save(async () => {
        await editClaim(claim.id, readDetailsForm(values, contact));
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
      <PassengerFields form={form} matter={claim.matter} />
      <AddresseeFields form={form} contact={contact} />
    </FormScreen>
  );
}
