import type { ReactNode } from 'react';

const INHERITED = { color: 'inherit' };

export function Link({ href, children }: { href: string; children: string }): ReactNode {
  return (
    <a
      href={href}
      target="_blank"
      rel="noreferrer"
      onClick={(event) => event.stopPropagation()}
      style={INHERITED}
    >
      {children}
    </a>
  );
}
