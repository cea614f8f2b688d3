/** The address bar and the tab's title outlast the navigator, and would lead the next person there. */
export function forgetPlace(): void {
  history.replaceState(null, '', '/');
  document.title = 'Friend Group Social';
}
