import { useState } from 'react';
import { useActions, useServices, useWords } from '../../store/hooks';
import {
  contactToEdit,
  detailsForm,
  detailsFormSchema,
  readDetailsForm,
  type DetailsForm,
} from '../../utils/claims/details';
import { contactFor } from '../../utils/directory/airlineContact';
import { FormScreen } from '../components/FormScreen';
import { Text } from '../components/Text';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../navigation/routes';
import { AddresseeFields, PassengerFields } from './DetailsFields';

export function DetailsScreen({ navigation, route }: ScreenProps<'Details'>) {
  const { flight } = route.params;
  const words = useWords();
  const { t } = words;
  const { ids } = useServices();
  const { createClaim } = useActions();
  const task = useTask();
  const [claimId] = useState(() => ids.next());
  const contact = contactToEdit(contactFor(flight.verdict.airline), words);

  const save = (values: DetailsForm) =>
    task.save(async () => {
      await createClaim({ id: claimId, flight, ...readDetailsForm(values, contact) });
      navigation.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'Claim', params: { claimId } }],
      });
    });

  const form = useForm({
    initialValues: detailsForm(flight.facts.passengers, contact),
    schema: detailsFormSchema,
    onSubmit: save,
  });

  return (
    <FormScreen title={t('details.title')} submitLabel={t('details.save')} form={form} task={task}>
      <Text color="muted">{t('details.intro')}</Text>
      <PassengerFields form={form} />
      <AddresseeFields form={form} contact={contact} />
    </FormScreen>
  );
}
