import {I18n} from 'i18n-js';

import {common} from './en/common';
import {editor} from './en/editor';
import {home} from './en/home';
import {lane} from './en/lane';
import {laneControl} from './en/laneControl';
import {notices} from './en/notices';
import {practices} from './en/practices';
import {scoreboard} from './en/scoreboard';
import {setEditor} from './en/setEditor';
import {settings} from './en/settings';
import {workout} from './en/workout';
import {workoutDiagnostics} from './en/workoutDiagnostics';

const en = {
  common,
  editor,
  home,
  lane,
  laneControl,
  notices,
  practices,
  scoreboard,
  setEditor,
  settings,
  workout,
  workoutDiagnostics,
};

type Strings = typeof en;
export type TranslationKey = {
  [Area in keyof Strings]: `${Area}.${keyof Strings[Area] & string}`;
}[keyof Strings];

const i18n = new I18n({en});

// One pass over the template. The default substitutes placeholders one after
// another, which would also expand a "%{…}" in text that the coach typed.
i18n.interpolate = (_i18n, template, values) =>
  template.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );

/** A `count` in `values` selects the plural form. */
export function translate(
  key: TranslationKey,
  values?: Record<string, string | number | null>,
): string {
  return i18n.t(key, values);
}
