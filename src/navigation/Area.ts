import type { ComponentType, ReactElement } from 'react';

/** What one area of the product adds to the signed-in app. */
export interface Area {
  /** `Stack.Screen` elements, in a fragment when there are several. */
  screens?: ReactElement;
  /** Mounted for the whole session, inside the navigation container, such as an upload queue. */
  services?: ReactElement;
}

export interface TabArea extends Area {
  TabScreen: ComponentType;
}
