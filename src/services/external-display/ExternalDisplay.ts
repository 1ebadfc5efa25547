import type {ComponentType} from 'react';

import type {Unsubscribe} from '../Unsubscribe';

export interface ExternalDisplay {
  /** Also calls `listener` when a display is already connected. */
  onConnect(listener: () => void): Unsubscribe;
  onDisconnect(listener: () => void): Unsubscribe;
  /**
   * Renders `scoreboardView` as a second React root on the connected display,
   * until `hideScoreboard` or a disconnection.
   */
  show(scoreboardView: ComponentType): void;
  hideScoreboard(): void;
}
