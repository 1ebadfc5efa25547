import type {ComponentType} from 'react';

import type {ExternalDisplay} from 'services/external-display/ExternalDisplay';
import type {Unsubscribe} from 'services/Unsubscribe';

import {Listeners} from '../../test/fakes/Listeners';

export class FakeExternalDisplay implements ExternalDisplay {
  /** What the display shows, or null. */
  view: ComponentType | null = null;
  readonly viewChanges = new Listeners();
  private isConnected = false;
  private readonly connections = new Listeners();
  private readonly disconnections = new Listeners();

  connect(): void {
    this.isConnected = true;
    this.connections.emit();
  }

  disconnect(): void {
    this.isConnected = false;
    this.setView(null);
    this.disconnections.emit();
  }

  onConnect(listener: () => void): Unsubscribe {
    if (this.isConnected) {
      listener();
    }
    return this.connections.subscribe(listener);
  }

  onDisconnect(listener: () => void): Unsubscribe {
    return this.disconnections.subscribe(listener);
  }

  show(scoreboardView: ComponentType): void {
    this.setView(this.isConnected ? scoreboardView : null);
  }

  hideScoreboard(): void {
    this.setView(null);
  }

  private setView(view: ComponentType | null): void {
    this.view = view;
    this.viewChanges.emit();
  }
}
