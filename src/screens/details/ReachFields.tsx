import { useState } from 'react';
import { useWords } from '../../store/hooks';
import type { DetailsForm } from '../../utils/claims/detailsForm';
import { isFilledIn } from '../../utils/forms/text';
import { LinkButton } from '../components/Button';
import { TextField } from '../components/Input';
import type { Form } from '../hooks/useForm';
import { AccountFields } from './AccountFields';

/** How to answer and pay the passenger. It starts folded only while it holds nothing. */
export function ReachFields({ form }: { form: Form<DetailsForm> }) {
  const { t } = useWords();
  const { email, phone, iban, bic, sortCode, accountNumber } = form.values;
  const [isOpen, setIsOpen] = useState(
    [email, phone, iban, bic, sortCode, accountNumber].some(isFilledIn),
  );
  if (!isOpen)
    return <LinkButton icon="plus" label={t('own.reach')} onPress={() => setIsOpen(true)} />;

  return (
    <>
      <TextField
        {...form.textField('email')}
        label={t('own.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <TextField
        {...form.textField('phone')}
        label={t('own.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <AccountFields form={form} />
    </>
  );
}
