import type { Ending } from '@friends/client/types';

/** The address bar and the tab's title outlast the navigator, and would lead the next person there. */
export function forgetPlace(ending: Ending): void {
  // A browser may learn that it was signed out only on opening a link, which should still work.
  history.replaceState(null, '', ending === 'revoked' ? location.pathname : '/');
  document.title = 'Friend Group Social';
}
