import { findAll, type Page, type Span } from './page';

const REPLACEMENT = [
  'rebooked|re-booked|moved you|(?:new|alternative|replacement|updated) (?:flights?|itinerary|schedule)',
  'umgebucht|umbuchung auf|wir haben sie auf|neuer? (?:flug|flugdaten|verbindung|reiseplan)|(?:ersatz|alternativ)flug',
  'reachemine[a-z]*|replacee?s?|nouveaux? vols?|nouvel itineraire|vol de remplacement',
  'reubicad[oa]s?|recolocad[oa]s?|nuevos? (?:vuelos?|itinerario)|vuelo alternativo',
  'riprotett[oaie]|riprenotat[oaie]|nuovo (?:volo|itinerario)|volo (?:alternativo|sostitutivo)',
];
const ORIGINAL = [
  '(?:original|previous|old|cancell?ed) (?:flights?|itinerary|schedule|booking)',
  '(?:ursprunglich|bisherig|annulliert|alt)er? (?:flug|flugdaten|verbindung|reiseplan)',
  "vol (?:initial|d'origine|annule)|ancien vol",
  'vuelo (?:original|anterior|cancelado)|volo (?:originale|originario|precedente|cancellato)',
];
const HEADING = new RegExp(`\\b(?:(${REPLACEMENT.join('|')})|${ORIGINAL.join('|')})\\b`, 'g');

/** The parts of a change notice that describe the new flight. A claim is about the booked one. */
export function findReplacements({ plain }: Page): Span[] {
  return findAll(plain, HEADING).flatMap(({ start, parts: [isReplacement] }, at, headings) =>
    isReplacement ? [{ start, end: headings[at + 1]?.start ?? plain.length }] : [],
  );
}
