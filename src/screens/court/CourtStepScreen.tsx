import { useActions, useToday, useWords } from '../../store/hooks';
import type { FormId } from '../../store/unfinishedForms';
import { daysOpenTo } from '../../utils/claims/court/expected';
import {
  asShown,
  courtStepForm,
  courtStepFormSchema,
  courtStepRules,
  FIELDS_OF_STEP,
  readCourtStep,
  suspectJudgment,
  type CourtStepForm,
} from '../../utils/claims/court/stepForm';
import type { ClaimStep } from '../../utils/claims/events';
import type { CourtStepKind } from '../../utils/court/courtSteps';
import type { TypedMoney } from '../../utils/forms/readMoney';
import { Words } from '../../utils/i18n/words';
import { moneyOf } from '../../utils/money/money';
import { DayField } from '../components/DayField';
import type { FieldProps } from '../components/Field';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { MoneyField } from '../components/MoneyField';
import { doubtAboutAmount } from '../hooks/doubtAboutAmount';
import { useDoubleCheck } from '../hooks/useDoubleCheck';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';

/** Records a step in court or, given an `eventId`, corrects that one. */
export function CourtStepScreen({ claim, navigation, route }: ClaimScreenProps<'CourtStep'>) {
  const { claimId, kind, choice, eventId } = route.params;
  const words = useWords();
  const { t, language } = words;
  const today = useToday();
  const { recordStep, correctStep } = useActions();
  const task = useTask();
  const doubleCheck = useDoubleCheck();

  const saved = claim.events
    .filter(event => event.type === 'COURT')
    .find(({ id }) => id === eventId);
  const setting = { claim, kind, choice, saved, language };
  const formId: FormId = { form: 'COURT_STEP', claimId, kind, choice, eventId };

  const save = (values: CourtStepForm) =>
    task.save(async () => {
      const step: ClaimStep = { type: 'COURT', step: readCourtStep(values, setting) };
      if (saved) await correctStep(claimId, saved.id, step, values.on, { finishes: formId });
      else await recordStep(claimId, step, values.on, { finishes: formId });
      navigation.popTo('Claim', { claimId });
    });

  const form = useForm({
    initialValues: courtStepForm(setting, today),
    keeping: { id: formId, schema: courtStepFormSchema },
    schema: courtStepRules(setting),
    onSubmit: values =>
      doubleCheck.unlessDoubted(doubtAboutAmount(words, suspectJudgment(values, setting)), () =>
        save(values),
      ),
  });

  const { expected, ...shown } = asShown(form.values, setting);
  const asks = FIELDS_OF_STEP[kind];
  const moneyField = (name: 'fee' | 'interest' | 'sum') => ({
    ...form.field(name),
    value: shown[name],
    onChange: (typed: TypedMoney) => form.change({ [name]: typed }),
  });
  const feeHint = expected.fee
    ? t('court.form.feeExpected', { date: words.day(expected.fee.trueOn) })
    : t('court.form.feeHint');
  const labels = dayLabels(words, kind);

  return (
    <FormScreen
      title={t(`court.steps.${kind}`)}
      submitLabel={t('common.save')}
      form={form}
      task={task}
    >
      <DayField
        {...labels.on}
        {...daysOpenTo(setting, today)}
        value={form.values.on}
        onChange={on => form.change({ on })}
      />
      {asks.includes('courtName') && (
        <TextField
          {...form.textField('courtName')}
          autoCapitalize="words"
          label={t('court.papers.courtName')}
        />
      )}
      {asks.includes('number') && (
        <TextField
          {...form.textField('number')}
          autoCapitalize="characters"
          label={t('court.form.number')}
        />
      )}
      {asks.includes('sum') && (
        <MoneyField
          {...moneyField('sum')}
          label={t('court.form.sum')}
          hint={t('court.form.sumHint', {
            sum: words.sums(expected.owed) || words.money(moneyOf(0, expected.currency)),
          })}
        />
      )}
      {asks.includes('day') && (
        <DayField
          {...labels.day}
          problem={form.field('day').problem}
          value={shown.day}
          onChange={day => form.change({ day })}
        />
      )}
      {asks.includes('fee') && (
        <MoneyField {...moneyField('fee')} label={t('court.form.fee')} hint={feeHint} />
      )}
      {asks.includes('interest') && (
        <MoneyField
          {...moneyField('interest')}
          label={t('court.form.interest')}
          hint={t('court.form.interestHint')}
        />
      )}
      {doubleCheck.sheet}
    </FormScreen>
  );
}

/** For the day of the step itself, and for the day that it sets. */
function dayLabels({ t }: Words, kind: CourtStepKind): { on: FieldProps; day: FieldProps } {
  const on = { label: t('court.form.on') };
  switch (kind) {
    case 'MEDIATION':
    case 'HEARING':
      return { on: { label: t('court.form.toldOn') }, day: { label: t('court.form.sittingOn') } };
    case 'WON':
      return { on, day: { label: t('court.form.payBy'), hint: t('court.form.payByHint') } };
    default:
      return {
        on: kind === 'SERVED' ? { ...on, hint: t('court.form.fromNotice') } : on,
        day: { label: t('court.form.answerBy'), hint: t('court.form.answerByHint') },
      };
  }
}
