import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import type { Routes, TabName } from './routes';

/** True in the list that a wide window shows beside the stack. */
export const InListPaneContext = createContext(false);

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];

interface Go {
  to: (...destination: Destination) => void;
  /** Takes this screen's place, so that Back skips a finished form. */
  onTo: (...destination: Destination) => void;
  toTab: (tab: TabName) => void;
  back: () => void;
}

export function useGo(): Go {
  const navigation = useNavigation();
  const isInListPane = use(InListPaneContext);
  return useMemo(
    () => ({
      to(...[name, params]) {
        // A pick from the list replaces what is open beside it, instead of piling up on it.
        navigation.dispatch((focused) =>
          isInListPane && focused.type === 'stack'
            ? CommonActions.reset({
                ...focused,
                index: 1,
                routes: [...focused.routes.slice(0, 1), { name, params }],
              })
            : CommonActions.navigate(name, params),
        );
      },
      onTo: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      toTab: (screen) => navigation.dispatch(CommonActions.navigate('Tabs', { screen }, { pop: true })),
      back: () => navigation.goBack(),
    }),
    [isInListPane, navigation],
  );
}
