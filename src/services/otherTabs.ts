import type { OtherTabs } from './otherTabs.types';

/** A phone has none. */
export const otherTabs: OtherTabs = {
  share: (_name, work) => work(),
  onStored: () => () => {},
};
