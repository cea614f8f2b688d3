import {
  getStateFromPath,
  type LinkingOptions,
  type PartialRoute,
  type Route,
} from '@react-navigation/native';
import type { Routes, TabName } from './routes';
import { SCREENS } from './screens';

type LinkedRoute = PartialRoute<Route<string>>;

const tabs = (name: TabName): LinkedRoute => ({ name: 'Tabs', state: { routes: [{ name }] } });

/** What lies under a screen that was opened by its address, for the back arrow to lead to. */
function screensUnder({ name, params }: LinkedRoute): LinkedRoute[] {
  if (name === 'Tabs') return [];
  if (name === 'Chat') return [tabs('Chats')];
  if (name === 'Settings') return [tabs('You')];
  if (name === 'Notifications') return [tabs('You'), { name: 'Settings' }];
  if (name !== 'Group' && params && 'groupId' in params)
    return [tabs('Home'), { name: 'Group', params: { groupId: params.groupId } }];
  return [tabs('Home')];
}

export const addresses: Omit<LinkingOptions<Routes>, 'prefixes'> = {
  config: {
    screens: {
      Tabs: { screens: { Home: '', Chats: 'chats', Todo: 'todo', Nearby: 'nearby', You: 'you' } },
      ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
    },
  },
  getStateFromPath(path, config) {
    const route = getStateFromPath(path, config)?.routes.at(-1);
    if (!route) return undefined;
    const under = screensUnder(route);
    return { index: under.length, routes: [...under, route] };
  },
};
