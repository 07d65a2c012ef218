import type { ComponentType } from 'react';
import { useWords } from '../../store/hooks';
import { balanceOf, outstanding } from '../../utils/claims/balances';
import type { Claim } from '../../utils/claims/claim';
import { BALANCE_KINDS, OFFER_KINDS, type BalanceKind } from '../../utils/claims/events';
import {
  asksForAmount,
  fallsShort,
  type ReplyForm,
  type ReplyKind,
} from '../../utils/claims/replyForm';
import type { Money } from '../../utils/money/money';
import { OBJECTIONS, REASONS, VAGUE_GROUNDS, type Ground } from '../../utils/terms/grounds';
import { ChipField, ChoiceCard, ChoiceField } from '../components/Choices';
import { Field } from '../components/Field';
import { TextField } from '../components/Input';
import { MoneyField } from '../components/MoneyField';
import { ShortList } from '../components/ShortList';
import type { Form } from '../hooks/useForm';

type Props = { claim: Claim; form: Form<ReplyForm> };

export const REPLY_FIELDS: Record<ReplyKind, ComponentType<Props>> = {
  REFUSED: RefusalFields,
  OFFERED: OfferFields,
  AGREED: AgreementFields,
  PAYMENT: PaymentFields,
  DECIDED: DecisionFields,
};

function RefusalFields({ form }: Props) {
  const { t } = useWords();
  const optionFor = (value: Ground) => ({ value, label: t(`grounds.${value}.label`) });
  const choice = {
    value: form.values.ground,
    onChange: (ground: Ground) => form.change({ ground }),
  };
  return (
    <>
      <Field label={t('reply.causes')} problem={form.field('ground').problem}>
        <ShortList
          {...choice}
          label={t('reply.causes')}
          options={[...VAGUE_GROUNDS, ...REASONS].map(optionFor)}
          common={4}
          moreLabel={t('check.reason.more')}
        />
      </Field>
      <ChoiceField {...choice} label={t('reply.objections')} options={OBJECTIONS.map(optionFor)} />
    </>
  );
}

function OfferFields({ claim, form }: Props) {
  const { t } = useWords();
  return (
    <>
      <ChipField
        label={t('reply.offer')}
        problem={form.field('offer').problem}
        value={form.values.offer}
        options={OFFER_KINDS.map(value => ({ value, label: t(`reply.offers.${value}`) }))}
        onChange={offer => form.change({ offer })}
      />
      {form.values.offer === 'MILES' && (
        <TextField {...form.textField('miles')} label={t('reply.miles')} inputMode="numeric" />
      )}
      {asksForAmount('OFFERED', form.values) && <Amount form={form} owed={outstanding(claim)} />}
    </>
  );
}

function AgreementFields({ claim, form }: Props) {
  return <Amount form={form} owed={outstanding(claim)} />;
}

function PaymentFields({ claim, form }: Props) {
  const { t, language } = useWords();
  const { values, change } = form;

  function setTowards(towards: BalanceKind) {
    const owed = balanceOf(claim, towards).open[0];
    const isUntyped = values.amount.text === '';
    change({
      towards,
      amount: owed && isUntyped ? { text: '', currency: owed.currency } : values.amount,
    });
  }

  return (
    <>
      {!claim.costsOnly && (
        <ChipField
          label={t('reply.towards')}
          hint={claim.costs.length > 0 ? t('reply.towardsHint') : undefined}
          value={values.towards}
          options={BALANCE_KINDS.map(value => ({ value, label: t(`claim.balances.${value}`) }))}
          onChange={setTowards}
        />
      )}
      <Amount form={form} owed={balanceOf(claim, values.towards).open} />
      {fallsShort(claim, values, language) && (
        <ChoiceCard
          role="checkbox"
          label={t('reply.settles')}
          detail={t('reply.settlesDetail')}
          checked={values.settles}
          onPress={() => change({ settles: !values.settles })}
        />
      )}
    </>
  );
}

function DecisionFields({ form }: Props) {
  const { t } = useWords();
  return (
    <ChipField
      label={t('reply.decision')}
      problem={form.field('won').problem}
      value={form.values.won}
      options={[
        { value: true, label: t('reply.won') },
        { value: false, label: t('reply.lost') },
      ]}
      onChange={won => form.change({ won })}
    />
  );
}

function Amount({ form, owed }: { form: Form<ReplyForm>; owed: Money[] }) {
  const words = useWords();
  return (
    <MoneyField
      {...form.field('amount')}
      label={words.t('common.amount')}
      hint={owed.length > 0 ? words.t('reply.owed', { sum: words.sums(owed) }) : undefined}
      value={form.values.amount}
      onChange={amount => form.change({ amount })}
    />
  );
}
