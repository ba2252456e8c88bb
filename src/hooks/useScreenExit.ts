import {
  StackActions,
  useNavigation,
  useRoute,
  type StackActionType,
} from '@react-navigation/native';

import type {StackParams} from '../types/routes';

interface ScreenExit {
  closeScreen(): void;
  replaceScreen<Name extends keyof StackParams>(name: Name, params: StackParams[Name]): void;
}

/**
 * Removes the calling screen, if it is still in the stack. Use it after a request: `goBack` and
 * `replace` remove whichever screen is on top by then, which can be Home.
 */
export function useScreenExit(): ScreenExit {
  const navigation = useNavigation();
  const route = useRoute();

  function dispatchOnOwnRoute(action: StackActionType): void {
    const stack = navigation.getState();
    if (stack?.routes.some(({key}) => key === route.key)) {
      navigation.dispatch({...action, source: route.key, target: stack.key});
    }
  }

  return {
    closeScreen: () => dispatchOnOwnRoute(StackActions.pop()),
    replaceScreen: (name, params) => dispatchOnOwnRoute(StackActions.replace(name, params)),
  };
}
