import { useRef, useState } from 'react';
import { useServices, useWords } from '../../store/hooks';
import type { Message } from '../components/Notice';

/** It may return a message to show when it is done. */
type Work = () => Promise<Message | void>;

/** Runs what a tap starts: once at a time, with a busy state, and with any failure put into words. */
export function useTask() {
  const { t } = useWords();
  const { connection } = useServices();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [message, setMessage] = useState<Message | null>(null);

  async function run(work: Work, failure: string = t('common.failed')) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setMessage(null);
    try {
      setMessage((await work()) ?? null);
    } catch {
      setMessage({ tone: 'danger', text: failure });
    }
    isRunning.current = false;
    setBusy(false);
  }

  const save = (work: Work) => run(work, t('common.saveFailed'));

  const runOnline = (work: Work, failure?: string) =>
    run(async () => {
      if (await connection.isOnline()) return work();
      return { tone: 'warning', text: t('common.needsConnection') };
    }, failure);

  return { run, save, runOnline, busy, message };
}

export type Task = ReturnType<typeof useTask>;
