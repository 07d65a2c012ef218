/** Cuts moment-timezone's data down to the years that a claim can concern. */
import { writeFileSync } from 'node:fs';
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils';

const FIRST_YEAR = 2004;
const LAST_YEAR = 2100;

const zones = moment.tz.names().map(name => ({ ...moment.tz.zone(name)!, name }));
const everything = { version: moment.tz.dataVersion, zones, links: [] };
const packed = moment.tz.filterLinkPack(everything, FIRST_YEAR, LAST_YEAR);

writeFileSync('assets/data/clockChanges.json', `${JSON.stringify(packed, null, 2)}\n`);
