import { useState } from 'react';
import { useWords } from '../../store/hooks';
import { carrierOf } from '../../utils/directory/airlineContact';
import type { Carrier } from '../../utils/directory/carrier';
import { searchAirlines } from '../../utils/directory/searchAirlines';
import { LinkButton } from '../components/Button';
import { Stack } from '../components/Layout';
import { SearchField } from '../components/SearchField';
import { UnlistedAirline } from './UnlistedAirline';

type Props = {
  label: string;
  value: Carrier | null;
  focusNow?: boolean;
  onChange(airline: Carrier | null): void;
};

export function AirlineField({ label, value, focusNow, onChange }: Props) {
  const words = useWords();
  const { t } = words;
  const [isTypingItIn, setIsTypingItIn] = useState(false);

  if (isTypingItIn) {
    return (
      <UnlistedAirline
        onDone={airline => {
          setIsTypingItIn(false);
          onChange(airline);
        }}
      />
    );
  }

  return (
    <Stack>
      <SearchField
        label={label}
        placeholder={t('check.flight.airlinePlaceholder')}
        value={value}
        focusNow={focusNow}
        search={query => searchAirlines(query).map(carrierOf)}
        describe={({ iata, name, licenceCountry }) => ({
          code: iata,
          title: name,
          detail: words.country(licenceCountry),
        })}
        onChange={onChange}
      />
      {!value && (
        <LinkButton label={t('check.unlisted.open')} onPress={() => setIsTypingItIn(true)} />
      )}
    </Stack>
  );
}
