import type {SavedPractice} from './types';

/** Removes differences of case, accents, apostrophes and multiplication sign. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('×', 'x')
    .toLowerCase();
}

function getSearchText({name, lanes}: SavedPractice): string {
  const labels = lanes.flatMap(({blocks}) =>
    blocks.flatMap(({sets}) =>
      sets.map(set => set.label && `${set.reps}x${set.label}`),
    ),
  );
  return foldText([name, ...new Set(labels)].join(' '));
}

/** The `practices` whose name or sets contain every word of `query`. */
export function searchPractices(
  practices: SavedPractice[],
  query: string,
): SavedPractice[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) {
    return practices;
  }
  return practices.filter(practice => {
    const searchText = getSearchText(practice);
    return words.every(word => searchText.includes(word));
  });
}
