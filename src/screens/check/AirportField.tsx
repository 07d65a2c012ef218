import { useWords } from '../../store/hooks';
import { airportOf, type Airport } from '../../utils/directory/airports';
import { searchAirports } from '../../utils/directory/searchAirports';
import { present } from '../../utils/present';
import type { FieldProps } from '../components/Field';
import { SearchField } from '../components/SearchField';

/** Northern Cyprus has a territory code of its own, but no name in the country list. */
const NAMED_AS: Record<string, string> = { XN: 'CY' };

type Props = FieldProps & {
  value: string | null;
  /** Offered before anything is typed. */
  suggested?: string;
  focusNow?: boolean;
  onChange(iata: string | null): void;
};

export function AirportField({ value, suggested, onChange, ...field }: Props) {
  const words = useWords();

  function describe(airport: Airport) {
    const { iata, name, city, countryCode } = airport;
    const country = words.country(NAMED_AS[countryCode] ?? countryCode);
    const detail = present([name !== city && name, country]).join(' · ');
    return { code: iata, title: words.city(airport), detail };
  }

  return (
    <SearchField
      {...field}
      placeholder={words.t('check.route.placeholder')}
      value={value === null ? null : airportOf(value)}
      search={searchAirports}
      suggestions={suggested ? [airportOf(suggested)] : []}
      describe={describe}
      onChange={airport => onChange(airport?.iata ?? null)}
    />
  );
}
