import { useActions, useToday, useWords } from '../../store/hooks';
import { chargesForm, chargesRules, withCharges } from '../../utils/claims/court/chargesForm';
import { planAt } from '../../utils/claims/court/plan';
import { describeItem } from '../../utils/claims/describe';
import { currencyAt } from '../../utils/court/venues';
import { MILES } from '../../utils/money/money';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { Text } from '../components/Text';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';

export function ChargesScreen({ claim, navigation, route }: ClaimScreenProps<'Charges'>) {
  const words = useWords();
  const { t, language } = words;
  const { editClaim } = useActions();
  const task = useTask();
  const { venue } = route.params;
  const currency = currencyAt(venue);
  const plan = planAt(claim, { venue, procedure: null }, useToday());
  const items = plan?.foreign.map(({ item }) => item) ?? [];
  const setting = { claim, items, currency, language };
  const form = useForm({
    initialValues: chargesForm(setting),
    schema: chargesRules(setting),
    onSubmit: values =>
      task.save(async () => {
        await editClaim(claim.id, { courtAnswers: withCharges(values, setting) });
        navigation.popTo('Court', route.params);
      }),
  });

  return (
    <FormScreen
      title={t('court.charges.title', { currency })}
      submitLabel={t('common.save')}
      form={form}
      task={task}
    >
      {items.some(({ open }) => open.currency !== MILES) && (
        <Text variant="small">{t('court.charges.why', { currency })}</Text>
      )}
      {items.map((item, index) => (
        <TextField
          key={item.id}
          {...form.textField(`amounts[${index}]`)}
          inputMode="decimal"
          hint={item.open.currency === MILES ? t('court.charges.miles') : undefined}
          label={t('letters.costs.item', {
            item: describeItem(words, item),
            sum: words.money(item.claimed),
          })}
        />
      ))}
    </FormScreen>
  );
}
