import { useActions, useWords } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import type { Version } from '../../utils/claims/letterKinds';
import type { SentQuestion } from '../letters/useSentQuestion';
import { useLetterOptions } from './useLetterOptions';
import type { Task } from './useTask';

type Options = { isSent?: boolean; question?: SentQuestion };

/**
 * Sends a claim's papers out of the app, and says how it went. A letter is kept as it leaves,
 * unless it `isSent` already, because the claim may change before it is marked as sent.
 */
export function useSending(claim: Claim, task: Task, { isSent, question }: Options = {}) {
  const { t } = useWords();
  const actions = useActions();
  const options = useLetterOptions(claim);

  async function keep(version: Version) {
    if (!isSent) await actions.keepCopy(claim.id, version);
  }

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

    sharePdf: (version: Version) =>
      task.run(async () => {
        await keep(version);
        await actions.sharePdf(claim.id, version);
        question?.ask(version.kind);
      }, t('sending.pdfFailed')),

    shareCaseFile: () =>
      task.run(async () => {
        const { lacksAPhoto } = await actions.shareCaseFile(claim.id, options);
        return lacksAPhoto ? { tone: 'warning', text: t('sending.receiptLeftOut') } : undefined;
      }, t('sending.pdfFailed')),
  };
}

export type Sending = ReturnType<typeof useSending>;
