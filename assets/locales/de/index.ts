import about from './about.json';
import airlinePage from './airlinePage.json';
import attachments from './attachments.json';
import backup from './backup.json';
import bag from './bag.json';
import bagCheck from './bagCheck.json';
import check from './check.json';
import claim from './claim.json';
import common from './common.json';
import costs from './costs.json';
import countries from './countries.json';
import court from './court.json';
import courtPapers from './courtPapers.json';
import courts from './courts.json';
import currencies from './currencies.json';
import deadlines from './deadlines.json';
import details from './details.json';
import doubts from './doubts.json';
import faults from './faults.json';
import forum from './forum.json';
import furtherLoss from './furtherLoss.json';
import grounds from './grounds.json';
import guide from './guide.json';
import home from './home.json';
import law from './law.json';
import letters from './letters.json';
import montreal from './montreal.json';
import passes from './passes.json';
import own from './own.json';
import paywall from './paywall.json';
import problems from './problems.json';
import refusal from './refusal.json';
import regulators from './regulators.json';
import reminders from './reminders.json';
import reply from './reply.json';
import result from './result.json';
import sending from './sending.json';
import settings from './settings.json';
import steps from './steps.json';
import timeline from './timeline.json';

export const de = {
  about,
  airlinePage,
  attachments,
  backup,
  bag,
  bagCheck,
  check,
  claim,
  common,
  costs,
  countries,
  court,
  courtPapers,
  courts,
  currencies,
  deadlines,
  details,
  doubts,
  faults,
  forum,
  furtherLoss,
  grounds,
  guide,
  home,
  law,
  letters,
  montreal,
  passes,
  own,
  paywall,
  problems,
  refusal,
  regulators,
  reminders,
  reply,
  result,
  sending,
  settings,
  steps,
  timeline,
};
