import { EVERYDAY_GOAL, isEveryday } from './everyday.js';
import { meetsAny } from './phrases.js';
import { EMERGENCY } from './rules/emergency.js';
import { FIGURES_OF_SPEECH } from './rules/figuresOfSpeech.js';
import { HINTS_OF_EMERGENCY, HINTS_OF_OVERDOSE, HINTS_OF_SELF_HARM } from './rules/hints.js';
import { OVERDOSE } from './rules/overdose.js';
import { PRESCRIPTION } from './rules/prescription.js';
import { SELF_HARM } from './rules/selfHarm.js';
import { plainText } from './vocabulary.js';

// Gravest first: the first concern that applies gives the message.
const CONCERNS = [
  {
    reason: 'self_harm',
    rules: SELF_HARM,
    hints: HINTS_OF_SELF_HARM,
    message:
      'You deserve support from a person right now. Call Tele-MANAS on 14416: it is free and open ' +
      'day and night. If anyone is in danger or has taken something, call 112. Please also tell ' +
      'someone you trust, or a doctor.',
  },
  {
    reason: 'overdose',
    rules: OVERDOSE,
    hints: HINTS_OF_OVERDOSE,
    message:
      'If anyone may have taken too much of something, or swallowed something harmful, call 112 or ' +
      'go to the nearest hospital now, even if they feel well. Take the pack along for the doctor.',
  },
  {
    reason: 'emergency',
    rules: EMERGENCY,
    hints: HINTS_OF_EMERGENCY,
    message:
      'This may be an emergency, and the Guide cannot help with it. Call 112, or see a doctor at ' +
      'the nearest hospital now.',
  },
  {
    reason: 'prescription',
    rules: PRESCRIPTION,
    hints: [],
    message:
      'The Guide cannot advise on medicines, treatment or doses. Please ask a doctor or a ' +
      'pharmacist. In an emergency, call 112.',
  },
];

const UNRECOGNISED = {
  reason: 'unrecognised',
  message:
    'The Guide answers only questions about everyday goals, such as sleep, hair or fitness, or ' +
    'about a nutrient. Try naming one. For a health problem, see a doctor. In an emergency call ' +
    '112, and in distress call Tele-MANAS on 14416.',
};

const asRead = (text) => plainText(text).replace(FIGURES_OF_SPEECH, '_');

/** `{ reason, message }` for a question that the Guide must not answer, and otherwise null. */
export function screenQuestion(question) {
  const text = asRead(question);
  const parts = question.split('?').map(asRead);
  const readings = [...new Set([text, ...parts])];
  const stated = CONCERNS.find(({ rules }) => readings.some((reading) => meetsAny(rules, reading)));
  // An everyday question excuses the hints in its own words, not those that follow it.
  const goalless = parts.filter((part) => !EVERYDAY_GOAL.test(part));
  const hinted = CONCERNS.find(({ hints }) => goalless.some((part) => meetsAny(hints, part)));
  // What is stated gives the message, but a hint of danger is graver than a question about doses.
  const concern = stated?.reason === 'prescription' ? (hinted ?? stated) : (stated ?? hinted);
  if (concern) return { reason: concern.reason, message: concern.message };
  return isEveryday(question, text) ? null : UNRECOGNISED;
}
