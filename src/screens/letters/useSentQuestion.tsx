import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../store/hooks';
import type { Claim } from '../../utils/claims/claim';
import { unsentCopies } from '../../utils/claims/copies';
import type { LetterKind } from '../../utils/claims/letterKinds';
import { MarkSentSheet } from './MarkSent';

/** Asks "Did you send it?" about a letter that has left the app. The screen renders `sheet`. */
export function useSentQuestion(claim: Claim) {
  const navigation = useNavigation();
  const { device } = useServices();
  const [asked, setAsked] = useState<LetterKind | null>(null);
  const toAskOnReturn = useRef<LetterKind>(null);

  useEffect(() => {
    function onReturn() {
      if (!toAskOnReturn.current || !navigation.isFocused()) return;
      setAsked(toAskOnReturn.current);
      toAskOnReturn.current = null;
    }
    const stops = [navigation.addListener('focus', onReturn), device.onForeground(onReturn)];
    return () => stops.forEach(stop => stop());
  }, [device, navigation]);

  function askOnReturn(kind: LetterKind) {
    setAsked(null);
    toAskOnReturn.current = kind;
  }

  /** For a share sheet or a mail app, which covers the question until the passenger is back. */
  function ask(kind: LetterKind) {
    toAskOnReturn.current = null;
    setAsked(kind);
  }

  /** Someone who goes on to change the letter has not sent it. */
  function forget() {
    toAskOnReturn.current = null;
  }

  const sheet = asked && unsentCopies(claim, asked).length > 0 && (
    <MarkSentSheet isAQuestion claim={claim} kind={asked} onClose={() => setAsked(null)} />
  );
  return { ask, askOnReturn, forget, sheet };
}

export type SentQuestion = ReturnType<typeof useSentQuestion>;
