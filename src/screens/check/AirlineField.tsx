import { useState } from 'react';
import { useToday, useWords } from '../../store/hooks';
import type { Answers } from '../../utils/check/answers';
import { routeToCheck, sisterAirlines } from '../../utils/check/trip';
import { carrierOf } from '../../utils/directory/airlineContact';
import type { Carrier } from '../../utils/directory/carrier';
import { searchAirlines } from '../../utils/directory/searchAirlines';
import { LinkButton } from '../components/Button';
import { ChoiceField } from '../components/Choices';
import { Stack } from '../components/Layout';
import { SearchField } from '../components/SearchField';
import { UnlistedAirline } from './UnlistedAirline';

type Props = {
  label: string;
  answers: Answers;
  value: Carrier | null;
  focusNow?: boolean;
  onChange(airline: Carrier | null): void;
};

export function AirlineField({ label, answers, value, focusNow, onChange }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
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

  const sisters = value
    ? sisterAirlines(value, routeToCheck(answers), answers.flightDate ?? today)
    : [];
  return (
    <>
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
      {sisters.length > 0 && (
        <ChoiceField
          label={t('check.flight.whichSister')}
          hint={t('check.flight.whichSisterHint')}
          value={sisters.find(sister => sister.iata === value?.iata) ?? null}
          options={sisters.map(sister => ({
            value: sister,
            label: sister.legalName ?? sister.name,
            detail: `${words.country(sister.licenceCountry)} · ${sister.icao} · ${sister.iata}`,
          }))}
          onChange={sister => onChange(carrierOf(sister))}
        />
      )}
    </>
  );
}
