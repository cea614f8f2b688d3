import { CommonActions, LinkingContext, StackActions, useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo } from 'react';
import type { Routes, TabName } from './routes';

/** True in the list that a wide window shows beside the stack. */
export const InListPaneContext = createContext(false);

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? [name: Name, params?: Routes[Name]]
    : [name: Name, params: Routes[Name]];
}[keyof Routes];

export interface Go {
  to: (...destination: Destination) => void;
  /** Takes this screen's place, so that Back skips a finished form. */
  onTo: (...destination: Destination) => void;
  /** Returns to the nearest such screen below, or takes this one's place if there is none. */
  backTo: (...destination: Destination) => void;
  /** Opens one of core's paths on top of this screen. */
  toPath: (path: string) => void;
  toTab: (tab: TabName) => void;
  back: () => void;
}

const idIn = (params: object | undefined, field: string): unknown => params && Reflect.get(params, field);

/** Navigating would reuse the open screen: a chat would lose its recording, and a subtask the way back. */
const isOtherOfItsKind = (from: object | undefined, to: object | undefined): boolean =>
  ['chatId', 'taskId'].some(
    (field) => idIn(from, field) && idIn(to, field) && idIn(from, field) !== idIn(to, field),
  );

export function useGo(): Go {
  const navigation = useNavigation();
  const isInListPane = use(InListPaneContext);
  const { options } = use(LinkingContext);
  return useMemo(() => {
    function open(name: string, params?: object): void {
      // A pick from the list replaces what is open beside it, instead of piling up on it.
      navigation.dispatch((focused) =>
        isInListPane && focused.type === 'stack'
          ? CommonActions.reset({
              ...focused,
              index: 1,
              routes: [...focused.routes.slice(0, 1), { name, params }],
            })
          : isOtherOfItsKind(focused.routes[focused.index]?.params, params)
            ? StackActions.push(name, params)
            : CommonActions.navigate(name, params),
      );
    }
    return {
      to: (...[name, params]) => open(name, params),
      onTo: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      backTo: (...[name, params]) => navigation.dispatch(StackActions.popTo(name, params)),
      toPath(path) {
        const route = options?.getStateFromPath?.(path, options.config)?.routes.at(-1);
        open(route?.name ?? 'NotFound', route?.params);
      },
      toTab: (screen) => navigation.dispatch(CommonActions.navigate('Tabs', { screen }, { pop: true })),
      back: () => navigation.goBack(),
    };
  }, [isInListPane, navigation, options]);
}
