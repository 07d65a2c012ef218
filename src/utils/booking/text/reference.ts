import { findAirlineByCode } from '../../directory/airlines';
import { after, findAll, within, type Page, type Span } from './page';

/** The surest labels first: a travel agent's own number is no use to the airline. */
const LABELS = [
  /\b(?:airline (?:booking )?(?:reference|ref|confirmation|locator)|pnr|record locator|filekey)\b/g,
  new RegExp(
    [
      '\\b(?:booking|reservation|confirmation) ?(?:reference|ref|code|number|no|id|#)',
      '\\b(?:buchungs|reservierungs|bestatigungs)-?(?:code|nummer|nr|referenz)',
      '\\b(?:reference|ref\\.?|code|numero|n°|no) (?:de |du )?(?:la |votre )?(?:reservation|dossier|confirmation)',
      '\\b(?:codigo|numero|referencia) de (?:la |tu |su )?(?:reserva|confirmacion)|\\blocalizador',
      '\\b(?:codice|numero|riferimento) (?:di |della )?(?:prenotazione|conferma)',
    ].join('|'),
    'g',
  ),
  /\b(?:booking|reservation|confirmation|ref|locator|buchung|dossier|reserva|prenotazione)\b|referen[a-z]{1,3}\b/g,
];

const CODE = /(?<![\wÀ-ÿ])[A-Z\d]{5,8}(?![\wÀ-ÿ]|[-/.,]\d| ?: ?[A-Z\d]{6}\b|\/[A-Z])/g;

/** What may stand between a label and its code: "is", "lautet", a colon, or the "LH/" of "LH/K7QX2M". */
const LEAD_IN =
  /^(?:[^a-z\d]|\b(?:[a-z\d]{1,3}|lautet|votre|code|number|numero|reserva|amadeus|galileo|sabre)\b)*$/;

/** Headings in capitals that follow a label. */
const WORDS = new Set(
  `number details status summary flight flights ticket update change changed receipt amadeus galileo
   sabre airline class total travel email return online check nummer datum klasse numero vuelo vuelos
   fecha estado datos clase classe votre aller retour voyage depart codice codigo stato posto andata
   ritorno vuelta salida nombre siege asiento hinflug reserva booking please thank economy`.split(
    /\s+/,
  ),
);

export function findReference(page: Page): (Span & { code: string }) | undefined {
  for (const pattern of LABELS) {
    const isVague = pattern === LABELS.at(-1);
    const found = findAll(page.plain, pattern).flatMap(label => codeAfter(page, label, isVague));
    // An airline's own reference has six characters, or seven at easyJet.
    const best = found.find(({ code }) => /^(?!\d+$).{6,7}$/.test(code)) ?? found[0];
    if (best) return best;
  }
  return undefined;
}

function codeAfter(page: Page, label: Span, isVague: boolean): (Span & { code: string })[] {
  const printed = after(page.printed, label);
  const found = findAll(printed, CODE).find(candidate => {
    const code = within(printed, candidate);
    const leadIn = after(page.plain, label).slice(0, candidate.start);
    const isCutOff = /\w/.test(page.plain.charAt(label.end + candidate.end));
    if (isCutOff || WORDS.has(code.toLowerCase())) return false;

    const isMixed = /^(?=.*\d)(?=.*[A-Z]).{5,7}$/.test(code) && !looksLikeFlight(code);
    // Under a row of column heads, other words come between the label and its code.
    if (!LEAD_IN.test(leadIn)) return isMixed && code.length > 5;
    if (!isVague || isMixed) return true;
    const standsOut = /[a-z]/.test(within(page.printed, label)) || leadIn.includes(':');
    return /^[A-Z]{6}$/.test(code) && standsOut && !leadIn.includes('\n');
  });
  if (!found) return [];
  const span = { start: label.end + found.start, end: label.end + found.end };
  return [{ ...span, code: within(printed, found) }];
}

function looksLikeFlight(code: string): boolean {
  const [, airline = ''] = /^([A-Z]{3}|..)\d{1,4}$/.exec(code) ?? [];
  return findAirlineByCode(airline) !== undefined;
}
