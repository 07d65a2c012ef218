import { useState } from 'react';
import { useActions, useServices, useToday, useWords } from '../../store/hooks';
import {
  costForm,
  costFormSchema,
  MOST_RECEIPTS_PER_CLAIM,
  readCostForm,
} from '../../utils/claims/costForm';
import { claimableKinds } from '../../utils/flight/rules/costKinds';
import { present } from '../../utils/present';
import { receiptsOf } from '../../utils/terms/costs';
import { IconButton } from '../components/Button';
import { ChipField } from '../components/Choices';
import { DayField } from '../components/DayField';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { MoneyField } from '../components/MoneyField';
import { QuestionSheet } from '../components/Sheet';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';
import type { ClaimScreenProps } from '../navigation/routes';
import { ReceiptsField } from './ReceiptsField';

export function CostScreen({ claim, navigation, route }: ClaimScreenProps<'Cost'>) {
  const { t, language } = useWords();
  const today = useToday();
  const { ids } = useServices();
  const actions = useActions();
  const task = useTask();
  const [costId] = useState(() => route.params.costId ?? ids.next());
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);

  const saved = claim.costs.find(cost => cost.id === route.params.costId);
  const others = claim.costs.filter(cost => cost.id !== costId);
  const kinds = new Set(present([...claimableKinds(claim.facts, claim.verdict), saved?.kind]));

  const finishWith = (write: () => Promise<void>) =>
    task.save(async () => {
      await write();
      navigation.popTo('Costs', { claimId: claim.id });
    });

  const form = useForm({
    initialValues: costForm(claim, saved, language),
    schema: costFormSchema(others, language),
    onSubmit: entered =>
      finishWith(() =>
        actions.saveCost(claim.id, readCostForm(costId, entered, language), entered.photos),
      ),
  });
  const { values, change } = form;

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
        problem={values.kind ? form.problems.kind : form.field('kind').problem}
        value={values.kind}
        options={[...kinds].map(value => ({ value, label: t(`costs.kinds.${value}`) }))}
        onChange={kind => change({ kind })}
      />
      <MoneyField
        {...form.field('amount')}
        label={t('common.amount')}
        hint={t('costs.amountHint')}
        value={values.amount}
        onChange={amount => change({ amount })}
      />
      <TextField
        {...form.textField('description')}
        autoCorrect
        label={t('costs.description')}
        hint={t('costs.descriptionHint')}
      />
      <DayField
        label={t('costs.paidOn')}
        value={values.paidOn}
        opensOn={claim.facts.flightDate}
        latest={today}
        onChange={paidOn => change({ paidOn })}
      />
      <ReceiptsField
        photos={values.photos}
        room={MOST_RECEIPTS_PER_CLAIM - receiptsOf(others).length}
        task={task}
        onChange={photos => change({ photos })}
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
    </FormScreen>
  );
}
