import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { readMoney, type TypedMoney } from '../../utils/forms/readMoney';
import { COMMON_CURRENCIES, currencyName, searchCurrencies } from '../../utils/i18n/currencies';
import { MILES } from '../../utils/money/money';
import { Field, type FieldProps } from './Field';
import { Input, PickerBox } from './Input';
import { Inline, Stack } from './Layout';
import { SearchField } from './SearchField';

type Props = FieldProps & { value: TypedMoney; onChange(value: TypedMoney): void; onBlur(): void };

export function MoneyField({ value, onChange, onBlur, ...field }: Props) {
  const { t, language } = useWords();
  const [isChoosing, setIsChoosing] = useState(false);
  // Miles are offered only in a field that started in them.
  const [offersMiles] = useState(value.currency === MILES);
  const currency = readMoney(value, language).value?.currency ?? value.currency;

  return (
    <>
      <Field {...field}>
        <Inline gap="s">
          <Stack fill>
            <Input
              aria-label={field.label}
              inputMode="decimal"
              value={value.text}
              maxLength={30}
              onChangeText={text => onChange({ ...value, text })}
              onBlur={onBlur}
            />
          </Stack>
          <PickerBox
            label={t('common.currency')}
            value={currency === MILES ? t('common.milesUnit') : currency}
            icon={isChoosing ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsChoosing(!isChoosing)}
          />
        </Inline>
      </Field>
      {isChoosing && (
        <SearchField<string>
          label={t('common.currencyCode')}
          placeholder={t('common.currencyPlaceholder')}
          value={null}
          search={query => searchCurrencies(query, language)}
          suggestions={offersMiles ? [MILES, ...COMMON_CURRENCIES] : COMMON_CURRENCIES}
          describe={code =>
            code === MILES
              ? { code: '–', title: t('common.milesUnit') }
              : { code, title: currencyName(code, language) }
          }
          onChange={code => {
            setIsChoosing(false);
            if (code) onChange({ ...value, currency: code });
          }}
        />
      )}
    </>
  );
}
