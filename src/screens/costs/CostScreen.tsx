import { useState } from 'react';
import { useActions, useServices, useToday, useWords } from '../../store/hooks';
import type { FormId } from '../../store/unfinishedForms';
import {
  fileNamesOf,
  keptWithAttachments,
  receiptsOf,
  roomForAttachments,
} from '../../utils/claims/attachments';
import {
  costForm,
  costFormRules,
  costFormSchema,
  isDatedTooEarly,
  mayHaveRepaid,
  readCostForm,
  type CostForm,
  type EnteredCost,
} from '../../utils/claims/costForm';
import { costKindsOn } from '../../utils/claims/costKinds';
import { present } from '../../utils/present';
import { AttachmentsField } from '../attachments/AttachmentsField';
import { IconButton } from '../components/Button';
import { ChipField, YesNoField } from '../components/Choices';
import { DayField } from '../components/DayField';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { MoneyField } from '../components/MoneyField';
import { QuestionSheet } from '../components/Sheet';
import { useDoubleCheck } from '../hooks/useDoubleCheck';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';

export function CostScreen({ claim, navigation, route }: ClaimScreenProps<'Cost'>) {
  const words = useWords();
  const { t, language } = words;
  const today = useToday();
  const { ids } = useServices();
  const actions = useActions();
  const task = useTask();
  const doubleCheck = useDoubleCheck();
  const [costId] = useState(() => route.params.costId ?? ids.next());
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);

  const saved = claim.costs.find(cost => cost.id === route.params.costId);
  const formId: FormId = { form: 'COST', claimId: claim.id, costId: route.params.costId };
  const repaid = words.sums(mayHaveRepaid(claim, costId));
  const kinds = new Set(present([...costKindsOn(claim, today), saved?.kind]));

  const finishWith = (write: () => Promise<void>) =>
    task.save(async () => {
      await write();
      navigation.popTo('Costs', { claimId: claim.id });
    });

  function save(entered: EnteredCost) {
    const doubt = isDatedTooEarly(claim, entered.cost) && {
      title: t('doubts.costDay.title'),
      body: t('doubts.costDay.body', { date: words.day(claim.journey.flightDate) }),
    };
    return doubleCheck.unlessDoubted(doubt, () =>
      finishWith(() => actions.saveCost(claim.id, entered, formId)),
    );
  }

  const initialValues = costForm(claim, saved, language);
  const form = useForm<CostForm>({
    initialValues,
    keeping: {
      id: formId,
      schema: keptWithAttachments(costFormSchema, initialValues),
      fileNamesIn: fileNamesOf,
    },
    schema: costFormRules(claim, costId, language),
    onSubmit: entered => save(readCostForm(costId, entered, language)),
  });
  const { values, change } = form;
  const kindHints: Partial<Record<string, string>> = words.texts.costs.kindHints;

  return (
    <FormScreen
      title={t(saved ? 'costs.edit' : 'costs.add')}
      submitLabel={t('common.save')}
      form={form}
      task={task}
      action={
        saved && (
          <IconButton
            icon="trash-can-outline"
            label={t('costs.delete.open')}
            onPress={() => setIsAskingToDelete(true)}
          />
        )
      }
    >
      <ChipField
        label={t('costs.kind')}
        hint={kindHints[values.kind ?? '']}
        problem={values.kind ? form.problems.kind : form.field('kind').problem}
        value={values.kind}
        options={[...kinds].map(value => ({ value, label: t(`costs.kinds.${value}`) }))}
        onChange={kind => change({ kind })}
      />
      <MoneyField
        {...form.field('amount')}
        label={t('common.amount')}
        hint={t(values.kind === 'CONTENTS' ? 'bag.kinds.CONTENTS' : 'costs.amountHint')}
        value={values.amount}
        onChange={amount => change({ amount })}
      />
      {repaid !== '' && (
        <YesNoField
          label={t('costs.wasRepaid', { sum: repaid })}
          problem={form.field('wasRepaid').problem}
          value={values.wasRepaid}
          onChange={wasRepaid => change({ wasRepaid })}
        />
      )}
      <TextField
        {...form.textField('description')}
        autoCorrect
        label={t('costs.description')}
        hint={t('costs.descriptionHint')}
      />
      <DayField
        label={t('costs.paidOn')}
        value={values.paidOn}
        opensOn={claim.journey.flightDate}
        latest={today}
        onChange={paidOn => change({ paidOn })}
      />
      <AttachmentsField
        label={t('costs.receipts.label')}
        hint={t(values.kind === 'CONTENTS' ? 'bag.noReceiptNeeded' : 'costs.receipts.hint')}
        kind="RECEIPT"
        value={values.attachments}
        room={roomForAttachments(claim) + receiptsOf(claim, costId).length}
        task={task}
        onChange={attachments => change({ attachments })}
      />
      {isAskingToDelete && (
        <QuestionSheet
          destructive
          title={t('costs.delete.title')}
          body={t('costs.delete.body')}
          confirmLabel={t('costs.delete.confirm')}
          onConfirm={() => {
            setIsAskingToDelete(false);
            finishWith(() => actions.deleteCost(claim.id, costId));
          }}
          onCancel={() => setIsAskingToDelete(false)}
        />
      )}
      {doubleCheck.sheet}
    </FormScreen>
  );
}
