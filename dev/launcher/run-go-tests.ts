import { execFileSync } from 'node:child_process';

import { SERVER_DIRECTORY } from './environment';
import { runGo } from './go-command';

/** Pixel and text processing with no database, which the race detector slows down to minutes. */
const COMPUTE_PACKAGE_PATTERN =
  /\/(raster|ocr|handwriting|scan\/(builtin|homework|timetable)|generator\/(builtin|computed|paper)|cmd\/buvard)\b/;

const packageNames = execFileSync('go', ['list', './...'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
})
  .trim()
  .split('\n');

runGo(['test', '-race', ...packageNames.filter((name) => !COMPUTE_PACKAGE_PATTERN.test(name))]);
runGo(['test', ...packageNames.filter((name) => COMPUTE_PACKAGE_PATTERN.test(name))]);
