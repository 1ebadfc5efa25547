import {createElement, type ReactElement, useSyncExternalStore} from 'react';

import type {FakeExternalDisplay} from './FakeExternalDisplay';

/** Renders whatever the app has put on `display`. */
export function DisplayContent({
  display,
}: {
  display: FakeExternalDisplay;
}): ReactElement | null {
  const view = useSyncExternalStore(
    display.viewChanges.subscribe,
    () => display.view,
  );
  return view && createElement(view);
}
