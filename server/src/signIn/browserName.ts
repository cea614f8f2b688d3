import Bowser from 'bowser';

/** Longer than any browser's own, and short enough for the parser's patterns. */
const MAX_AGENT_LENGTH = 300;

/** Such as "Firefox on Windows". Undefined for a program that does not say both. */
export function browserName(userAgent: string | undefined): string | undefined {
  if (!userAgent) return undefined;
  const { browser, os } = Bowser.parse(userAgent.slice(0, MAX_AGENT_LENGTH));
  return browser.name && os.name ? `${browser.name.slice(0, 40)} on ${os.name}` : undefined;
}
