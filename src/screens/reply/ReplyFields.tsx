import type { ComponentType } from 'react';
import { useWords } from '../../store/hooks';
import { OFFER_KINDS, WANTED, type ReplyKind } from '../../utils/claims/events';
import { asksForAmount } from '../../utils/claims/replies/replyForm';
import { CheckboxField } from '../components/CheckboxField';
import { ChipField } from '../components/Choices';
import { TextField } from '../components/Input';
import { AgreementFields, AmountField, PaymentFields, type ReplyFieldsProps } from './MoneyFields';
import { RefusalFields } from './RefusalFields';

export const REPLY_FIELDS: Record<ReplyKind, ComponentType<ReplyFieldsProps>> = {
  REFUSED: RefusalFields,
  OFFERED: OfferFields,
  AGREED: AgreementFields,
  PAYMENT: PaymentFields,
  DOCUMENTS_ASKED: WantedField,
  ON_HOLD: () => null,
  DECIDED: DecisionFields,
};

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

function WantedField({ form }: ReplyFieldsProps) {
  const { t } = useWords();
  return (
    <CheckboxField
      label={t('reply.wanted.label')}
      problem={form.field('wanted').problem}
      value={form.values.wanted}
      options={WANTED.map(value => ({ value, label: t(`reply.wanted.${value}`) }))}
      onChange={wanted => form.change({ wanted })}
    />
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
