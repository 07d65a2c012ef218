import { CommonActions, StackRouter } from '@react-navigation/native';
import { withExactPreloads } from './withExactPreloads';

const { goBack, navigate, preload } = CommonActions;
const options = {
  routeNames: ['Home', 'Letter', 'Settings'],
  routeParamList: {},
  routeGetIdList: {},
};
const stack = StackRouter({});
const after = (state, action) => withExactPreloads(stack).getStateForAction(state, action, options);

const atHome = after(stack.getInitialState(options), preload('Letter', { claimId: 'a' }));
const [preloaded] = atHome.preloadedRoutes;

test('the move that a screen was drawn for opens it', () => {
  const { routes } = after(atHome, navigate('Letter', { claimId: 'a' }));

  expect(routes[1].key).toBe(preloaded.key);
});

test('the screen keeps the params that it was drawn with', () => {
  const { routes } = after(atHome, navigate('Letter', { claimId: 'a' }));

  expect(routes[1].params).toBe(preloaded.params);
});

test('other params get a new screen', () => {
  const { routes } = after(atHome, navigate('Letter', { claimId: 'b' }));

  expect(routes[1].key).not.toBe(preloaded.key);
});

test('a move elsewhere drops it', () => {
  expect(after(atHome, navigate('Settings')).preloadedRoutes).toEqual([]);
});

test('going back from the first screen is still left to the phone', () => {
  expect(after(atHome, goBack())).toBeNull();
});
