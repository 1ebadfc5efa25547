import type {CueKind} from 'domain/cues';
import type {AudioCue} from 'services/audio-cue/AudioCue';

export class RecordingAudioCue implements AudioCue {
  readonly playedKinds: CueKind[] = [];

  play(kind: CueKind): void {
    this.playedKinds.push(kind);
  }
}
