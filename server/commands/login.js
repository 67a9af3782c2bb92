import { OperatorError } from '../errors.js';

function announce({ url, port }) {
  console.log(`Open this address in a browser and sign in with your Zepto account:\n\n${url}\n`);
  console.error(
    `Waiting on localhost:${port}. If the browser is on another machine, first forward the port ` +
      `from there: ssh -L ${port}:127.0.0.1:${port} THIS_SERVER`,
  );
}

export async function run([store], options, context) {
  if (store !== 'zepto') throw new OperatorError('Only zepto needs a sign-in: login zepto');

  const { logInToZepto } = await import('../stores/connectors/zepto/login.js');
  const { budget, connected } = context.config.stores.zepto;
  await logInToZepto({ db: await context.db(), budget, announce });
  const next = connected ? 'Run "check" to try it.' : 'Add zepto to STORES to switch it on.';
  console.log(`Signed in to Zepto, for reading only. ${next}`);
}
