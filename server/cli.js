#!/usr/bin/env node
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { readConfig } from './config.js';
import { createContext } from './context.js';
import { OperatorError } from './errors.js';

const { version, description } = createRequire(import.meta.url)('../package.json');
const program = new Command('supplement-prices').description(description).version(version);

async function dispatch() {
  const options = this.opts();
  const context = createContext(readConfig(process.env, options));
  try {
    const { run } = await import(`./commands/${this.name()}.js`);
    process.exitCode = await run(this.args, options, context);
  } finally {
    await context.close();
  }
}

const command = (usage, summary) => program.command(usage).description(summary).action(dispatch);

command('serve', 'serve the API and the web app').option(
  '--sample',
  'use the sample market: invented prices, and a database of its own',
);
command('import <files...>', 'load product feeds or barcode lists')
  .option('--store <id>', 'the store that the files belong to')
  .option('--allow-shrink', "accept a feed under half the size of the store's last one");
command('match <file>', 'print a verdict for each pair of listings in a CSV file');
command('check', 'ask each connected store for a known product')
  .option('--pin <pin>', 'the delivery PIN to ask for')
  .option('--sample', 'check the sample market');
command('review', 'list unsure matches and held prices').option('--limit <n>', 'at most this many');
command('link <store> <listing> <product>', 'record that a listing is this product');
command('unlink <store> <listing> <product>', 'record that a listing is not this product');
command('login <store>', 'sign in to a store that needs it (zepto)');

// A reader such as `head` may stop listening; the command still finishes its work.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
