import { decisionCommand } from '../feeds/terminal.js';

export const run = decisionCommand(true);
