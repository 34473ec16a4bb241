import { Command, InvalidArgumentError, Option } from 'commander';

import { readRowsFile } from './library/rowsFile';
import { PreviewError } from './PreviewError';
import { startPreview } from './startPreview';

const MAX_ITEMS = 1_000_000;
const MAX_PORT = 65_535;
const DEFAULT_PORT = 8080;

const wholeNumberUpTo = (max: number) => (text: string) => {
  if (!/^\d+$/.test(text) || Number(text) > max) {
    throw new InvalidArgumentError(`Give a whole number from 0 to ${max}, in digits only.`);
  }
  return Number(text);
};

const { rows, ...options } = new Command('npm start --')
  .description('Serves the gallery on 127.0.0.1, on an in-memory stand-in for the phone.')
  .option('--folder <DIR>', 'show the photos and videos under DIR, which is only read')
  .option('--items <N>', 'show N seeded rows', wholeNumberUpTo(MAX_ITEMS))
  .addOption(new Option('--rows <FILE>', 'show the rows of a JSON array').conflicts(['folder', 'items']))
  .option('--port <P>', `the port (default: ${DEFAULT_PORT}, or any free one)`, wholeNumberUpTo(MAX_PORT))
  .showSuggestionAfterError(false)
  .parse()
  .opts<{ folder?: string; items?: number; rows?: string; port?: number }>();

async function main(): Promise<void> {
  const { url, itemCount } = await startPreview({
    ...options,
    ...(rows !== undefined && { rows: await readRowsFile(rows, console.warn) }),
    ports: options.port === undefined ? [DEFAULT_PORT, 0] : [options.port],
    report: console.log,
  });
  console.log(`Showing ${itemCount} ${itemCount === 1 ? 'item' : 'items'} at ${url}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof PreviewError ? `error: ${error.message.replace(/[\r\n]+/g, ' ')}` : error);
  process.exit(1);
});
