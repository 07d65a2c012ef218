import regulators from '../../../assets/data/regulators.json';
import ukSchemes from '../../../assets/data/ukSchemes.json';
import type regulatorTexts from '../../../assets/locales/en/regulators.json';
import type { Period } from '../calendar/periods';

/** A country code. Each regulator's name and notes are in the locale files. */
export type RegulatorId = keyof typeof regulatorTexts;

/** What a body can do about one passenger's claim, from the most to the least. */
export type Power =
  'BINDING' | 'DECISION' | 'OPINION' | 'CONCILIATION' | 'INVESTIGATION' | 'SANCTIONS';

/** A body refuses cases after this. Negative months count backwards. */
export type ComplaintWindow = {
  months: number;
  from: 'FLIGHT' | 'DEMAND' | 'REFUSAL' | 'COURT_DEADLINE';
};

/** `wait` is how long the airline must have had to answer, where the body states it. */
type Intake = { url: string; wait: Period | null; window: ComplaintWindow | null };

export type TimeLimit = {
  cautiousMonths: number;
  /** Null where no longest limit is established. */
  longestMonths: number | null;
  fromYearEnd: boolean;
  notifyAirlineMonths: number | null;
};

export type Regulator = Intake & {
  id: RegulatorId;
  urlIsHomePage: boolean;
  alternateUrl: string | null;
  power: Power;
  limit: TimeLimit;
  bindingForFlightsFrom?: string;
  investigatesDeniedBoarding?: boolean;
  /** Takes the claim where the regulator only fines. */
  conciliator?: Intake & {
    name: string;
    euros?: { over: number; upTo: number };
    /** It takes no business trip, and no airline that has not joined it. */
    forConsumersOfMembers?: boolean;
  };
  /** A further body for some passengers. The regulator's note says which. */
  otherBody?: { name: string; url: string };
};

export type UkScheme = Intake & {
  id: 'AVIATION_ADR' | 'CEDR' | 'SRV';
  name: string;
  power: Power;
  airlines: string[];
};

export const REGULATORS = regulators as Regulator[];
export const REGULATOR_IDS = REGULATORS.map(regulator => regulator.id);

export const UK_SCHEMES = ukSchemes.schemes as UkScheme[];
export const UK_AIRLINES_IN_NO_SCHEME = ukSchemes.airlinesInNoScheme;
export const UK_MEMBER_LIST_URL = ukSchemes.memberListUrl;

export function regulatorOf(state: string): Regulator {
  const regulator = REGULATORS.find(({ id }) => id === state);
  if (!regulator) throw new Error(`No regulator for ${state}`);
  return regulator;
}
