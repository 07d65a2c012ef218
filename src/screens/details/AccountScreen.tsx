import { object } from 'yup';
import { useActions, useWords } from '../../store/hooks';
import { ACCOUNT_RULES, accountForm, readAccountForm } from '../../utils/claims/bankAccount';
import { claimantOf } from '../../utils/claims/detailsForm';
import { FormScreen } from '../components/FormScreen';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { AccountFields } from './AccountFields';

/** Asks for the account alone, from the letter that would name it. */
export function AccountScreen({ claim, navigation, route }: ClaimScreenProps<'Account'>) {
  const { t } = useWords();
  const { editClaim } = useActions();
  const task = useTask();
  const { details } = claim;
  const form = useForm({
    initialValues: accountForm(details.account),
    schema: object(ACCOUNT_RULES),
    onSubmit: values =>
      task.save(async () => {
        const account = readAccountForm(values, claimantOf(claim));
        await editClaim(claim.id, { details: { ...details, account } });
        navigation.popTo('Letter', route.params);
      }),
  });

  return (
    <FormScreen title={t('own.account.add')} submitLabel={t('common.save')} form={form} task={task}>
      <AccountFields form={form} />
    </FormScreen>
  );
}
