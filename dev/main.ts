const isWideWindow = matchMedia(
  '(min-width: 1200px) and (min-height: 560px)',
).matches;

if (isWideWindow) {
  import('./workbench');
} else {
  import('./app');
}
