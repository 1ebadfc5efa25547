import {useMemo, useState} from 'react';

import type {Block} from 'domain/types';
import type {Diagnostic} from 'domain/workout/diagnostics';
import {parseWorkoutText} from 'domain/workout/parseWorkoutText';
import {useAppNavigation} from 'scenes/routes';
import {useDiscardGuard} from 'scenes/shared/useDiscardGuard';

export interface WorkoutViewModel {
  text: string;
  /** With ids that are unique only within this preview. Loading replaces them. */
  practices: Block[][];
  diagnostics: Diagnostic[];
  changeText(text: string): void;
  releaseDiscardGuard(): void;
  goBack(): void;
}

function parsePreview(text: string): ReturnType<typeof parseWorkoutText> {
  let idCount = 0;
  return parseWorkoutText(text, () => `preview-${idCount++}`);
}

export function useWorkoutViewModel(): WorkoutViewModel {
  const navigation = useAppNavigation();
  const [text, changeText] = useState('');
  const {practices, diagnostics} = useMemo(() => parsePreview(text), [text]);
  const releaseDiscardGuard = useDiscardGuard(text.trim() !== '');
  return {
    text,
    practices,
    diagnostics,
    changeText,
    releaseDiscardGuard,
    goBack: navigation.goBack,
  };
}
