import { useWords } from '../../store/hooks';
import type { AccountForm } from '../../utils/claims/bankAccount';
import { ChipField } from '../components/Choices';
import { TextField } from '../components/Input';
import type { Form } from '../hooks/useForm';

type Props = { form: Pick<Form<AccountForm>, 'values' | 'change' | 'textField'> };

export function AccountFields({ form: { values, change, textField } }: Props) {
  const { t } = useWords();
  const letters = { autoCapitalize: 'characters', autoComplete: 'off' } as const;
  const digits = { inputMode: 'numeric', autoComplete: 'off' } as const;
  return (
    <>
      <ChipField
        label={t('own.account.label')}
        hint={t('own.account.hint')}
        value={values.accountKind}
        options={[
          { value: 'IBAN', label: t('own.account.kinds.IBAN') },
          { value: 'UK', label: t('own.account.kinds.UK') },
        ]}
        onChange={accountKind => change({ accountKind })}
      />
      {values.accountKind === 'IBAN' ? (
        <>
          <TextField {...textField('iban')} {...letters} label={t('own.account.iban')} />
          <TextField {...textField('bic')} {...letters} label={t('own.account.bicOptional')} />
        </>
      ) : (
        <>
          <TextField {...textField('sortCode')} {...digits} label={t('own.account.sortCode')} />
          <TextField
            {...textField('accountNumber')}
            {...digits}
            label={t('own.account.accountNumber')}
          />
        </>
      )}
      <TextField
        {...textField('holder')}
        label={t('own.account.holder')}
        hint={t('own.account.holderHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
    </>
  );
}
