import { runExpoExport } from './expo';

await runExpoExport('dev/preview', [
  '--platform',
  'web',
  '--output-dir',
  '../../build/preview',
  ...process.argv.slice(2),
]);
