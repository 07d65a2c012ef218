import { useActions, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { Version } from '../../utils/claims/letterKinds';
import type { Drawings } from '../../utils/letters/exhibits';
import { warningOfGaps } from '../attachments/describeFile';
import type { SentQuestion } from '../letters/useSentQuestion';
import { useLetterOptions } from './useLetterOptions';
import type { Task } from './useTask';

type Options = { isSent?: boolean; question?: SentQuestion };

/**
 * Sends a claim's papers out of the app, and says how it went. A letter is kept as it leaves,
 * unless it `isSent` already, because the claim may change before it is marked as sent.
 */
export function useSending(claim: Claim, task: Task, { isSent, question }: Options = {}) {
  const words = useWords();
  const { t } = words;
  const actions = useActions();
  const options = useLetterOptions(claim);

  async function keep(version: Version) {
    if (!isSent) await actions.keepCopy(claim.id, version);
  }

  const gapsIn = (drawings: Drawings) =>
    warningOfGaps(words, claim, ({ id }) => drawings.get(id)?.gap);

  return {
    copy: (version: Version, confirmation: string = t('sending.copied')) =>
      task.save(async () => {
        await keep(version);
        actions.copyLetter(version);
        question?.askOnReturn(version.kind);
        return { tone: 'good', text: confirmation };
      }),

    copyAndOpen: (version: Version, openPage: () => Promise<void> | void) =>
      task.runOnline(async () => {
        await keep(version);
        actions.copyLetter(version);
        question?.askOnReturn(version.kind);
        await openPage();
      }),

    email: (version: Version) =>
      task.runOnline(async () => {
        await keep(version);
        const { hasMailApp, hasRecipient } = await actions.emailLetter(claim.id, version);
        question?.ask(version.kind);
        if (!hasMailApp) return { tone: 'info', text: t('sending.noMailApp') };
        return hasRecipient ? undefined : { tone: 'info', text: t('sending.noRecipient') };
      }),

    shareText: (version: Version) =>
      task.run(async () => {
        await keep(version);
        await actions.shareLetter(version);
        question?.ask(version.kind);
      }),

    sharePdf: (version: Version, { isAlone = false } = {}) =>
      task.run(
        async () => {
          await keep(version);
          const drawings = await actions.sharePdf(
            claim.id,
            isAlone ? { ...version, enclosures: [] } : version,
          );
          question?.ask(version.kind);
          return gapsIn(drawings);
        },
        t('sending.pdfFailed'),
        t('attachments.making'),
      ),

    shareCaseFile: () =>
      task.run(
        async () => gapsIn(await actions.shareCaseFile(claim.id, options)),
        t('sending.pdfFailed'),
        t('attachments.making'),
      ),
  };
}

export type Sending = ReturnType<typeof useSending>;
