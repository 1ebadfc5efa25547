import type {CueKind} from 'domain/cues';

export interface AudioCue {
  /** Plays the bundled sound for `kind`, unless the device is silenced. */
  play(kind: CueKind): void;
}
