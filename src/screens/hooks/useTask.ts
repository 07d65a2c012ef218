import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useServices, useWords } from '../../store/hooks';
import { ClaimFullError } from '../../utils/backup/storableClaim';
import type { Message } from '../components/Notice';

/** It may return a message to show when it is done. */
type Work = () => Promise<Message | void>;

/** Runs what a tap starts: once at a time, with a busy state, and with any failure put into words. */
export function useTask() {
  const { t } = useWords();
  const { connection, errors } = useServices();
  const navigation = useNavigation();
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);
  const [message, setMessage] = useState<Message | null>(null);

  // By the time the passenger comes back, it may no longer be true.
  useEffect(() => navigation.addListener('blur', () => setMessage(null)), [navigation]);

  function explain(error: unknown, failure: string | undefined): string {
    if (error instanceof ClaimFullError) return t('faults.claimFull');
    errors.report('TASK', error);
    return failure ?? t('common.failed');
  }

  /** `meanwhile` is shown while the work lasts. */
  async function run(work: Work, failure?: string, meanwhile?: string) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setMessage(meanwhile ? { tone: 'info', text: meanwhile } : null);
    try {
      const outcome = await work();
      if (outcome) setMessage(outcome);
      else setMessage(null);
    } catch (error) {
      setMessage({ tone: 'danger', text: explain(error, failure) });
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
