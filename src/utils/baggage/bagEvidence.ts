import { present } from '../present';
import type { AttachmentKind } from '../terms/attachmentKinds';
import { wasDamaged, type BaggageFacts } from './rules/facts';

export function bagEvidence(facts: BaggageFacts): AttachmentKind[] {
  const wasReported = Boolean(facts.complainedOn ?? facts.damageReportedOn);
  return present<AttachmentKind>([
    'BOOKING',
    'BOARDING_PASS',
    'BAG_TAG',
    wasReported && 'BAG_REPORT',
    facts.harms.includes('LATE') && facts.receivedOn !== null && 'BAG_DELIVERY',
    wasDamaged(facts) && 'BAG_PHOTO',
  ]);
}
