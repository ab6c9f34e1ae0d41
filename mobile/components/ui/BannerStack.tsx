import { type ReactNode, createContext, use } from 'react';

const StackContext = createContext(false);

/** Makes the banners in it slim, so that they leave room for the list below. */
export function BannerStack({ children }: { children: ReactNode }) {
  return <StackContext value>{children}</StackContext>;
}

export const useIsInBannerStack = () => use(StackContext);
