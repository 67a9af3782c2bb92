import { plainText } from '../catalogue/text.js';
import { OperatorError } from '../errors.js';
import { importFiles } from '../feeds/importFiles.js';
import { requireStore } from '../feeds/storeNames.js';
import { counted, say } from '../feeds/terminal.js';

const PROGRESS_EVERY_MS = 1000;

function createReport() {
  let shownAt = performance.now();
  return {
    row: (file, line, reason) => say(`${file}:${line}: ${reason}`),
    progress(task, done, total) {
      if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = performance.now();
      const amount = total ? `${Math.floor((done * 100) / total)}%` : counted(done, 'row');
      console.error(`${plainText(task)}: ${amount}`);
    },
  };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const refusedIn = ({ refused }) => sum([...refused.values()]);
const shownIn = ({ offers, held, unlinked }) => offers.length - held - unlinked;

function printFile(file) {
  const causes = [...file.refused].map(([cause, count]) => `${count} ${cause}`).join(', ');
  const refused = `${refusedIn(file)} refused${causes && ` (${causes})`}`;
  say(`${file.file}: ${counted(file.rows.length, 'row')} taken, ${refused}`);
  for (const [what, count] of file.warnings) say(`  ignored ${what} in ${counted(count, 'row')}`);
}

function printFeed(feed) {
  const outcome = feed.unchanged
    ? 'unchanged since the last import'
    : `${counted(shownIn(feed), 'offer')}, ${feed.held} held, ${feed.unsure} with an unsure match`;
  say(`${feed.storeId}: ${outcome}`);
}

export async function run(paths, { store, allowShrink }, context) {
  const options = { store: store === undefined ? store : requireStore(store), allowShrink };
  const { files, feeds, newProducts, barcodes } = await importFiles(await context.db(), paths, {
    ...options,
    report: createReport(),
  }).catch((error) => {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`${plainText(error.message)}\nNothing was imported.`, { cause: error });
  });

  files.forEach(printFile);
  feeds.forEach(printFeed);
  if (files.some(({ kind }) => kind === 'barcodes')) {
    say(`Barcode lists: ${barcodes.attached} with a product, ${barcodes.named} with a name only`);
  }
  const taken = counted(sum(files.map(({ rows }) => rows.length)), 'row');
  say(
    `In all: ${taken} taken, ${sum(files.map(refusedIn))} refused, ${counted(newProducts, 'new product')}`,
  );
  if (feeds.some(({ held, unsure }) => held + unsure > 0)) {
    say('Run "review" to see the held prices and unsure matches.');
  }
}
