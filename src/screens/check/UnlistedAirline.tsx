import { useWords } from '../../store/hooks';
import { unlistedAirlineSchema } from '../../utils/check/stepSchemas';
import type { Carrier } from '../../utils/directory/carrier';
import { answered } from '../../utils/forms/reading';
import { oneLine } from '../../utils/forms/text';
import { createNameSearch } from '../../utils/i18n/createNameSearch';
import { Button, LinkButton } from '../components/Button';
import { TextField } from '../components/Input';
import { Card, Stack } from '../components/Layout';
import { SearchField } from '../components/SearchField';
import { useForm } from '../hooks/useForm';

const searchCountries = createNameSearch('countries');

type Values = { name: string; code: string; country: string | null };

/** `onDone` gets null when the passenger goes back to the list. */
export function UnlistedAirline({ onDone }: { onDone(airline: Carrier | null): void }) {
  const words = useWords();
  const { t } = words;
  const form = useForm<Values>({
    initialValues: { name: '', code: '', country: null },
    schema: unlistedAirlineSchema,
    onSubmit: ({ name, code, country }) =>
      onDone({
        iata: oneLine(code).toUpperCase(),
        name: oneLine(name),
        licenceCountry: answered(country),
        unlisted: true,
      }),
  });

  return (
    <Card gap="l">
      <TextField
        {...form.textField('name')}
        focusNow
        label={t('check.unlisted.name')}
        autoCapitalize="words"
      />
      <TextField
        {...form.textField('code')}
        label={t('check.unlisted.code')}
        hint={t('check.unlisted.codeHint')}
        autoCapitalize="characters"
      />
      <SearchField
        label={t('check.unlisted.country')}
        hint={t('check.unlisted.countryHint')}
        placeholder={t('check.unlisted.countryPlaceholder')}
        problem={form.field('country').problem}
        value={form.values.country}
        search={query => searchCountries(query, words.language)}
        describe={code => ({ code, title: words.country(code) })}
        onChange={country => form.change({ country })}
      />
      <Stack>
        <Button label={t('check.unlisted.use')} onPress={form.submit} />
        <LinkButton centred label={t('check.unlisted.back')} onPress={() => onDone(null)} />
      </Stack>
    </Card>
  );
}
