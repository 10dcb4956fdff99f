import { runGo } from './go-command';

runGo(process.argv.slice(2));
