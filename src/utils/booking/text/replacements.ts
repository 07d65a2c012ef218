import { findAll, type Page, type Span } from './page';

const REPLACEMENT = [
  'rebooked|re-booked|moved you|(?:new|alternative|replacement|updated|revised) (?:flights?|times|itinerary|schedule)',
  'umgebucht|umbuchung auf|wir haben sie auf|neuer? (?:flug|flugzeiten|flugdaten|verbindung|reiseplan)|(?:ersatz|alternativ)flug',
  'reachemine[a-z]*|replacee?s?|nouveaux? vols?|nouveaux horaires|nouvel itineraire|vol de remplacement',
  'reubicad[oa]s?|recolocad[oa]s?|nuevos? (?:vuelos?|horarios|itinerario)|vuelo alternativo',
  'riprotett[oaie]|riprenotat[oaie]|nuovi orari|nuovo (?:volo|itinerario)|volo (?:alternativo|sostitutivo)',
];
const ORIGINAL = [
  '(?:original|previous|old|cancell?ed) (?:flights?|times|itinerary|schedule|booking)',
  '(?:ursprunglich|bisherig|annulliert|alt)er? (?:flug|flugzeiten|flugdaten|verbindung|reiseplan)',
  "vol (?:initial|d'origine|annule)|ancien vol|anciens horaires",
  'horarios anteriores|orari precedenti|vuelo (?:original|anterior|cancelado)|volo (?:originale|originario|precedente|cancellato)',
];
const HEADING = new RegExp(`\\b(?:(${REPLACEMENT.join('|')})|${ORIGINAL.join('|')})\\b`, 'g');

/** The parts of a change notice that describe the new flight. A claim is about the booked one. */
export function findReplacements({ plain }: Page): Span[] {
  return findAll(plain, HEADING).flatMap(({ start, parts: [isReplacement] }, at, headings) =>
    isReplacement ? [{ start, end: headings[at + 1]?.start ?? plain.length }] : [],
  );
}
