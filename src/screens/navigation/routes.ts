import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Opened } from '../../api/openIn';
import type { SizedClaim } from '../../store/backupActions';
import type { BaggageFacts } from '../../utils/baggage/rules/facts';
import type { Spot } from '../../utils/check/summary';
import type { Claim } from '../../utils/claims/claim';
import type { CourtChoice } from '../../utils/claims/court/plan';
import type { ReplyKind } from '../../utils/claims/events';
import type { LetterKind } from '../../utils/claims/letterKinds';
import type { Checked } from '../../utils/claims/matter';
import type { WhichStep } from '../../utils/court/courtSteps';
import type { Venue } from '../../utils/court/venues';
import type { FlightFacts } from '../../utils/flight/rules/facts';

type OfClaim = { claimId: string };
type AnsweredFlight = { facts: FlightFacts; flightNumber: string };
type AnsweredBag = { facts: BaggageFacts; flightNumber: string };

export type ClaimRoutes = {
  Claim: OfClaim;
  Facts: OfClaim;
  EditedResult: OfClaim & AnsweredFlight;
  EditedBagResult: OfClaim & AnsweredBag;
  EditDetails: OfClaim;
  Letters: OfClaim;
  Letter: OfClaim & { kind: LetterKind };
  OwnWords: OfClaim & { kind: LetterKind };
  /** `kind` is the letter to go back to. */
  Account: OfClaim & { kind: LetterKind };
  SentLetter: OfClaim & { eventId: string };
  Step: OfClaim & { eventId: string };
  Replies: OfClaim;
  Reply: OfClaim & { kind: ReplyKind; eventId?: string };
  Refusal: OfClaim;
  Costs: OfClaim;
  Cost: OfClaim & { costId?: string };
  Attachments: OfClaim;
  Attachment: OfClaim & { attachmentId: string };
  EditAttachment: OfClaim & { attachmentId: string };
  Forum: OfClaim;
  Courts: OfClaim;
  Court: OfClaim & { venue: Venue };
  Charges: OfClaim & { venue: Venue };
  CourtPapers: OfClaim & CourtChoice;
  CourtCase: OfClaim;
  CourtStep: OfClaim & WhichStep;
  Enforce: OfClaim;
  Bag: OfClaim & { isBack?: boolean };
  /** `kind` is the letter that the passenger came to paste. */
  AirlinePage: OfClaim & { kind?: LetterKind };
};

export type Routes = ClaimRoutes & {
  Home: undefined;
  /** With a `claimId`, the wizard edits that claim. With `bagOn`, it asks about a bag on that flight. */
  Check: Partial<OfClaim> & {
    bagOn?: AnsweredFlight;
    /** The answer that the passenger came back from the result to change. */
    change?: Spot;
    readsPasses?: boolean;
    /** What another app has handed over, until it is read. */
    opened?: Opened;
  };
  Result: AnsweredFlight;
  BagResult: AnsweredBag;
  FurtherLoss: AnsweredFlight;
  Details: { checked: Checked };
  Guide: undefined;
  Paywall: undefined;
  Settings: undefined;
  Backup: undefined;
  ChooseClaims: { claims: SizedClaim[] };
  About: { topic: 'legal' | 'privacy' | 'credits' };
};

/** A screen and what it opens on, as `navigate` takes them. */
export type Destination = { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];

export type StackNavigation = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type ClaimScreenProps<Name extends keyof ClaimRoutes> = ScreenProps<Name> & { claim: Claim };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- How React Navigation learns the routes.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
