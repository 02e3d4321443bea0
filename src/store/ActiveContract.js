import { createContext, useContext, useMemo } from 'react';

const IdsContext = createContext();
const LinkContext = createContext();

/** Tells the screens below which contract they show. */
export function ActiveContract({ link, children }) {
  const { providerId, contractId } = link;
  const ids = useMemo(
    () => ({ providerId, contractId }),
    [providerId, contractId],
  );
  return (
    <IdsContext value={ids}>
      <LinkContext value={link}>{children}</LinkContext>
    </IdsContext>
  );
}

/** The `{providerId, contractId}` that queries and records take. */
export const useContract = () => useContext(IdsContext);

/** All that is known of the contract: holder, plan, state, provider. */
export const useLink = () => useContext(LinkContext);
