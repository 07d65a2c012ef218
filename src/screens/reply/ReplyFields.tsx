import type { ComponentType } from 'react';
import { useWords } from '../../store/hooks';
import { OFFER_KINDS, type ReplyKind } from '../../utils/claims/events';
import { termsOf } from '../../utils/claims/matter';
import { asksForAmount } from '../../utils/claims/replies/replyForm';
import type { Ground } from '../../utils/terms/grounds';
import { ChipField, ChoiceField } from '../components/Choices';
import { Field } from '../components/Field';
import { TextField } from '../components/Input';
import { ShortList } from '../components/ShortList';
import { AgreementFields, AmountField, PaymentFields, type ReplyFieldsProps } from './MoneyFields';

export const REPLY_FIELDS: Record<ReplyKind, ComponentType<ReplyFieldsProps>> = {
  REFUSED: RefusalFields,
  OFFERED: OfferFields,
  AGREED: AgreementFields,
  PAYMENT: PaymentFields,
  DECIDED: DecisionFields,
};

function RefusalFields({ setting, form }: ReplyFieldsProps) {
  const { t } = useWords();
  const { causes, objections } = termsOf(setting.claim).grounds;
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
          options={causes.map(optionFor)}
          common={4}
          moreLabel={t('check.reason.more')}
        />
      </Field>
      <ChoiceField {...choice} label={t('reply.objections')} options={objections.map(optionFor)} />
    </>
  );
}

function OfferFields({ setting, form }: ReplyFieldsProps) {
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
      {asksForAmount('OFFERED', form.values) && <AmountField setting={setting} form={form} />}
    </>
  );
}

function DecisionFields({ form }: ReplyFieldsProps) {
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
