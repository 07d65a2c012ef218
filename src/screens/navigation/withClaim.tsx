import type { ComponentType } from 'react';
import { useAppState, useWords } from '../../store/hooks';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import type { ClaimRoutes, ClaimScreenProps, ScreenProps } from './routes';

type RouteToClaim = { route: { params: { claimId: string } } };

/** Hands a screen the claim that its route names, or says that the claim is gone. */
export function withClaim<Name extends keyof ClaimRoutes>(
  ClaimScreen: ComponentType<ClaimScreenProps<Name>>,
) {
  return function WithClaim(props: ScreenProps<Name> & RouteToClaim) {
    const claim = useAppState(state => state.claims.get(props.route.params.claimId));
    return claim ? <ClaimScreen {...props} claim={claim} /> : <Gone />;
  };
}

export function Gone() {
  const { t } = useWords();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="file-hidden" title={t('faults.gone.title')} body={t('faults.gone.body')} />
    </Screen>
  );
}
