import { useActions, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { namesOnClaim } from '../../utils/claims/detailsForm';
import {
  missingDetailsForm,
  missingDetailsRules,
  withMissingDetails,
} from '../../utils/claims/missingDetails';
import { FormScreen } from '../components/FormScreen';
import { TextField } from '../components/Input';
import { Stack } from '../components/Layout';
import { Heading, Text } from '../components/Text';
import { useForm } from '../hooks/useForm';
import { useTask } from '../hooks/useTask';

type Props = { claim: Claim; title: string; submitLabel?: string };

/** Stands in for a formal letter or a court's papers until the claim has what they need. */
export function MissingDetails({ claim, title, submitLabel }: Props) {
  const { t } = useWords();
  const { editClaim } = useActions();
  const task = useTask();
  const { details } = claim;
  const form = useForm({
    initialValues: missingDetailsForm(claim),
    schema: missingDetailsRules,
    onSubmit: values =>
      task.save(() => editClaim(claim.id, { details: withMissingDetails(details, values) })),
  });

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel ?? t('own.missing.action')}
      form={form}
      task={task}
    >
      <Stack gap="xs">
        <Heading variant="title">{t('own.missing.title')}</Heading>
        <Text color="muted">{t('own.missing.body')}</Text>
      </Stack>
      {form.values.names.map((_, index) => (
        <TextField
          key={index}
          {...form.textField(`names[${index}]`)}
          label={t('own.missing.passenger', { number: namesOnClaim(claim).length + index + 1 })}
          hint={t('details.claimantHint')}
          autoCapitalize="words"
          autoComplete="off"
        />
      ))}
      {details.address === '' && (
        <TextField
          {...form.textField('address')}
          multiline
          label={t('own.missing.address')}
          autoCapitalize="words"
          autoComplete="street-address"
        />
      )}
    </FormScreen>
  );
}
