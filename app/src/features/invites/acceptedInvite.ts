import { createContext } from 'react';

/** The token of the invite that was on screen while signing in, which needs no second yes. */
export const AcceptedInviteContext = createContext<string | undefined>(undefined);
