import type {KeepAwake} from 'services/Services';

export class RecordingKeepAwake implements KeepAwake {
  isActive = false;

  activate(): void {
    this.isActive = true;
  }

  deactivate(): void {
    this.isActive = false;
  }
}
