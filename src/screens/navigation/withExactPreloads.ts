import {
  type NavigationAction,
  type Route,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import type { Routes } from './routes';

type StackRouter<Action extends NavigationAction> = Router<StackNavigationState<Routes>, Action>;

/**
 * A preloaded screen serves only the very move that it was drawn for, and any other drops it.
 * React Navigation would match it by name alone, and hand one claim's form to another.
 */
export function withExactPreloads<Action extends NavigationAction>(
  router: StackRouter<Action>,
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const preloaded = state.preloadedRoutes.find(route => opens(action, route));
      if (!preloaded) {
        return router.getStateForAction({ ...state, preloadedRoutes: [] }, action, options);
      }
      // With the params that it already has, nothing in it is worked out again.
      const { name, params } = preloaded;
      return router.getStateForAction(state, { ...action, payload: { name, params } }, options);
    },
  };
}

function opens({ type, payload }: NavigationAction, { name, params }: Route<string>): boolean {
  return type === 'NAVIGATE' && JSON.stringify(payload) === JSON.stringify({ name, params });
}
