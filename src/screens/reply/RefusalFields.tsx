import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { termsOf } from '../../utils/claims/matter';
import { asksWhatWasSeen } from '../../utils/claims/refusals';
import { COMMON_GROUNDS, inGroups } from '../../utils/terms/groundGroups';
import type { Ground, SeenOnTheDay } from '../../utils/terms/grounds';
import { LinkButton } from '../components/Button';
import { ChipField, Choices } from '../components/Choices';
import { Field } from '../components/Field';
import { Section } from '../components/Section';
import type { ReplyFieldsProps } from './MoneyFields';

/** A list no longer than this is quicker to read whole. */
const SHORT_LIST = 14;

export function RefusalFields(props: ReplyFieldsProps) {
  const { t } = useWords();
  const { values, change } = props.form;
  const answers = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
    { value: null, label: t('reply.notSure') },
  ];
  const question = (sight: keyof SeenOnTheDay) => ({
    label: t(`reply.${sight}`),
    options: answers,
    value: values.seen[sight],
    onChange: (answer: boolean | null) => change({ seen: { ...values.seen, [sight]: answer } }),
  });

  return (
    <>
      <GroundField {...props} />
      {asksWhatWasSeen(props.setting.claim, values.ground) && (
        <>
          <ChipField {...question('othersLeft')} />
          <ChipField {...question('earlierSeat')} hint={t('reply.earlierSeatHint')} />
        </>
      )}
    </>
  );
}

/** The common reasons, and the others in groups that fold away again once one is chosen. */
function GroundField({ setting, form }: ReplyFieldsProps) {
  const { t } = useWords();
  const [showsAll, setShowsAll] = useState(false);
  const { causes, objections } = termsOf(setting.claim).grounds();
  const all = [...causes, ...objections];
  const first = all.length > SHORT_LIST ? COMMON_GROUNDS : all;
  const groups = inGroups(all.filter(ground => !first.includes(ground)));
  const chosen = form.values.ground;

  const choices = (grounds: Ground[]) => ({
    options: grounds.map(value => ({ value, label: t(`grounds.${value}.label`) })),
    value: chosen,
    onChange(ground: Ground) {
      form.change({ ground });
      setShowsAll(false);
    },
  });

  return (
    <Field label={t('reply.causes')} problem={form.field('ground').problem}>
      <Choices
        {...choices(chosen && !showsAll && !first.includes(chosen) ? [...first, chosen] : first)}
        label={t('reply.causes')}
      />
      {showsAll &&
        groups.map(({ group, grounds }) => (
          <Section key={group} title={t(`reply.groups.${group}`)}>
            <Choices {...choices(grounds)} label={t(`reply.groups.${group}`)} />
          </Section>
        ))}
      {!showsAll && groups.length > 0 && (
        <LinkButton
          icon="chevron-down"
          label={t('check.reason.more')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Field>
  );
}
