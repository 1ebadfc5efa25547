import type {SetKind} from '../types';
import type {Finding} from './diagnostics';
import type {Token} from './tokens/tokenize';

/** One value for every lane, or one per lane. A short list repeats its last value. */
export type LaneValues = number[];

/** 0-based lane indexes. Null means every lane. */
export type LaneSelection = number[] | null;

/** A non-blank line, normalized and without its bullet. */
export interface SourceLine {
  lineNumber: number;
  indent: number;
  followsBlankLine: boolean;
  text: string;
}

/** A set as written, before it is split into lanes. */
export interface SetDraft {
  kind: SetKind;
  reps: LaneValues;
  /** Empty when the set has no distance. */
  distances: LaneValues;
  /** Empty for an untimed set. */
  intervalsSec: LaneValues;
  ladderStepSec: number;
  /** The part of the label that follows the distance. */
  labelSuffix: string;
  note: string;
}

/**
 * Where a group of rounds ends: on its own line, at a closing bracket on a
 * later line, or implicitly, by indentation, a blank line or a title.
 */
export type RoundsScope = 'inline' | 'bracket' | 'implicit';

export interface OpenRoundsStatement {
  type: 'openRounds';
  /** Null for a bracket whose count may follow the closing bracket. */
  rounds: LaneValues | null;
  scope: RoundsScope;
  /** True for wording that can also follow its sets, such as `repeat 3 times`. */
  canFollowSets: boolean;
}

export type Statement =
  | {type: 'set'; draft: SetDraft}
  | {type: 'title'}
  | {type: 'total'}
  | {type: 'laneSection'}
  | OpenRoundsStatement
  | {type: 'closeRounds'; rounds: LaneValues | null}
  | {type: 'repeatAbove'; rounds: LaneValues}
  | Finding;

export interface ClassifiedLine extends Omit<SourceLine, 'text'> {
  tokens: Token[];
  lanes: LaneSelection;
  /** True when the line names its lanes, as `Lane 2:`, `All:` and `(lanes 1-2)` do. */
  hasLaneName: boolean;
  /** Never empty. */
  statements: Statement[];
}

export interface SetNode {
  type: 'set';
  lineNumber: number;
  lanes: LaneSelection;
  draft: SetDraft;
}

export interface GroupNode {
  type: 'group';
  lineNumber: number;
  lanes: LaneSelection;
  rounds: LaneValues;
  children: OutlineNode[];
}

/** The workout as a tree, for all lanes together. */
export type OutlineNode = SetNode | GroupNode | {type: 'title'};
