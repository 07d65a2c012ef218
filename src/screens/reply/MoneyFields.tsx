import { useWords } from '../../store/hooks';
import { openOn } from '../../utils/claims/items';
import { coverageOf } from '../../utils/claims/replies/coverage';
import type { ReplyForm, ReplySetting } from '../../utils/claims/replies/replyForm';
import { ChoiceCard } from '../components/Choices';
import { Field } from '../components/Field';
import { Input } from '../components/Input';
import { Inline, Stack } from '../components/Layout';
import { MoneyField } from '../components/MoneyField';
import { Text } from '../components/Text';
import type { Form } from '../hooks/useForm';
import { CoversField } from './CoversField';

export type ReplyFieldsProps = { setting: ReplySetting; form: Form<ReplyForm> };

export function AmountField({ setting, form }: ReplyFieldsProps) {
  const words = useWords();
  const owed = words.sums(openOn(coverageOf(form.values, setting).items));
  return (
    <MoneyField
      {...form.field('amount')}
      label={words.t('common.amount')}
      hint={owed ? words.t('reply.owed', { sum: owed }) : undefined}
      value={form.values.amount}
      onChange={amount => form.change({ amount })}
    />
  );
}

export function AgreementFields(props: ReplyFieldsProps) {
  return (
    <>
      <AmountField {...props} />
      <CoversField {...props} />
    </>
  );
}

export function PaymentFields(props: ReplyFieldsProps) {
  const { t } = useWords();
  const { values, change, field } = props.form;
  const { claimed, fallsShort, isInOtherCurrency } = coverageOf(values, props.setting);
  return (
    <>
      <AgreementFields {...props} />
      {(fallsShort || isInOtherCurrency) && (
        <ChoiceCard
          role="checkbox"
          label={t('reply.settles')}
          detail={t('reply.settlesDetail')}
          checked={values.settles}
          onPress={() => change({ settles: !values.settles })}
        />
      )}
      {isInOtherCurrency && !values.settles && (
        <Field
          label={t('reply.left.label')}
          hint={t('reply.left.hint')}
          problem={field('left').problem}
        >
          {claimed.map(({ currency }) => (
            <Inline key={currency}>
              <Stack fill>
                <Input
                  aria-label={t('reply.left.inCurrency', { currency })}
                  inputMode="decimal"
                  maxLength={30}
                  value={values.left[currency] ?? ''}
                  onChangeText={text => change({ left: { ...values.left, [currency]: text } })}
                />
              </Stack>
              <Text variant="strong">{currency}</Text>
            </Inline>
          ))}
        </Field>
      )}
    </>
  );
}
