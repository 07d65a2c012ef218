import type { RulingId } from '../directory/rulings';

/**
 * Points of law that letters and advice make, with the rulings behind each.
 * The sentence for a point is in the locale files, under `law.points`.
 */
export const POINTS = {
  DELAY_COUNTS: ['sturgeon'],
  ARRIVAL_IS_DOORS_OPEN: ['germanwings-henning'],
  BOOKED_TIME_COUNTS: ['corendon-2025'],
  LAST_STOP_COUNTS: ['folkerts'],
  WHOLE_BOOKING_COVERED: ['gahan', 'wegener'],
  PARTNER_OUTBOUND: ['ceske-aerolinie'],
  PARTNER_INBOUND: ['klm-2020'],
  ONE_TICKET: ['flightright-2022'],
  SECOND_SUM: ['finnair-double'],
  HIRED_AIRCRAFT: ['wirth'],
  MOVED_EARLIER: ['azurair'],
  DIVERTED: ['tuifly-diversion'],
  DIVERTED_NEARBY: ['wz-austrian'],
  TURNED_BACK: ['sousa-rodriguez'],
  THREE_HOURS_IS_FOR_DELAYS: ['flightright-eurowings'],
  NOTICE_TO_PASSENGER: ['krijgsman'],
  NO_BOARDING_PASS: ['easyjet-boarding-pass'],
  NO_EXCUSE_FOR_DENIAL: ['lassooy'],
  DOCUMENTS: ['blue-air'],
  DOWNGRADE_FARE: ['mennens'],
  CARE_WHATEVER_THE_CAUSE: ['mcdonagh'],
  EARLIEST_REROUTING: ['rusu'],
  FURTHER_LOSS: ['sousa-rodriguez'],
  VOUCHER_NEEDS_CONSENT: ['cobult'],
  NATIONAL_TIME_LIMIT: ['dawson', 'cuadrench-more'],

  EXTRAORDINARY_TEST: ['wallentin-hermann'],
  SPARE_TIME: ['eglitis'],
  SEATS_ON_OTHER_AIRLINES: ['tap-unruly'],
  TECHNICAL_FAULT: ['huzar', 'wallentin-hermann', 'van-der-lans'],
  GROUND_DAMAGE: ['siewert'],
  ONLY_EXCUSED_TIME: ['peskova'],
  CREW_ABSENCE: ['lipton', 'tap-crew'],
  OWN_STRIKE: ['caa-ryanair', 'airhelp-sas', 'krusemann'],
  DIRECT_LINK: ['tap-unruly'],
  OWN_CHOICE: ['european-air-charter'],

  SHARED_BAG: ['espada-sanchez'],
  LOGGED_COMPLAINT: ['finnair-complaint'],
  EARLY_COMPLAINT: ['ad-iberia'],
} as const satisfies Record<string, readonly RulingId[]>;

export type Point = keyof typeof POINTS;
