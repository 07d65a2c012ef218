import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FlightFacts } from '../../utils/flight/rules/facts';
import type { StackNavigation } from '../navigation/routes';

/** The facts on a result. The wizard beneath is told of a switch of law, so going back keeps it. */
export function useResultFacts(initial: FlightFacts) {
  const navigation = useNavigation<StackNavigation>();
  const [facts, setFacts] = useState(initial);

  function change(changed: FlightFacts) {
    setFacts(changed);
    const wizard = navigation.getState().routes.at(-2);
    const keepTheLaw = CommonActions.setParams({ chosenLaw: changed.chosenLaw });
    navigation.dispatch({ ...keepTheLaw, source: wizard?.key });
  }

  return [facts, change] as const;
}
