import { useState } from 'react';
import { useWords } from '../../store/hooks';
import type { DetailsForm } from '../../utils/claims/detailsForm';
import { purposeOfTripMatters } from '../../utils/claims/forum';
import type { Matter } from '../../utils/claims/matter';
import type { AirlineContact } from '../../utils/directory/airlineContact';
import { present } from '../../utils/present';
import { LinkButton } from '../components/Button';
import { ChoiceCard } from '../components/Choices';
import { TextField } from '../components/Input';
import { Text } from '../components/Text';
import { Topic } from '../components/Topic';
import type { Form } from '../hooks/useForm';
import { ReachFields } from './ReachFields';

type Props = { form: Form<DetailsForm> };

export function PassengerFields({ form, matter }: Props & { matter: Matter }) {
  const { t } = useWords();
  const { isForChild, isBusinessTrip } = form.values;
  return (
    <>
      <TextField
        {...form.textField('claimant')}
        label={t('details.claimant')}
        hint={isForChild ? undefined : t('details.claimantHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ChoiceCard
        role="checkbox"
        label={t('details.forChild')}
        checked={isForChild}
        onPress={() => form.change({ isForChild: !isForChild })}
      />
      {isForChild && (
        <TextField
          {...form.textField('child')}
          label={t('details.child')}
          hint={t('details.claimantHint')}
          autoCapitalize="words"
          autoComplete="off"
        />
      )}
      {form.values.companions.map((_, index) => (
        <TextField
          key={index}
          {...form.textField(`companions[${index}]`)}
          label={t('details.companion', { number: index + 2 })}
          autoCapitalize="words"
          autoComplete="off"
        />
      ))}
      <TextField
        {...form.textField('bookingRef')}
        label={t('details.bookingRef')}
        hint={t('details.bookingRefHint')}
        autoCapitalize="characters"
      />
      {purposeOfTripMatters({ matter }) && (
        <ChoiceCard
          role="checkbox"
          label={t('details.businessTrip')}
          checked={isBusinessTrip}
          onPress={() => form.change({ isBusinessTrip: !isBusinessTrip })}
        />
      )}
      <TextField
        {...form.textField('address')}
        multiline
        label={t('details.address')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <ReachFields form={form} />
    </>
  );
}

export function AddresseeFields({ form, contact }: Props & { contact: AirlineContact }) {
  const { t } = useWords();
  const [isEditing, setIsEditing] = useState(contact.address === '');
  const careOf = contact.careOf && t('letters.heading.careOf', { airline: contact.careOf });

  return (
    <Topic icon="email-outline" title={t('details.addressee')}>
      <Text variant="small">{present([contact.legalName, careOf]).join('\n')}</Text>
      {isEditing ? (
        <>
          <TextField
            {...form.textField('airlineAddress')}
            multiline
            label={t('details.airlineAddress')}
            hint={contact.address ? undefined : t('details.noAddress')}
            autoComplete="off"
          />
          <TextField
            {...form.textField('airlineEmail')}
            label={t('details.airlineEmail')}
            hint={contact.email ? undefined : t('details.noEmail')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
          />
        </>
      ) : (
        <LinkButton label={t('details.editAddressee')} onPress={() => setIsEditing(true)} />
      )}
    </Topic>
  );
}
