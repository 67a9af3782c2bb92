import { meetsAny } from './phrases.js';
import {
  EMERGENCY,
  FIGURES_OF_SPEECH,
  OVERDOSE,
  PRESCRIPTION,
  SELF_HARM,
} from './questionRules.js';
import { plainText } from './vocabulary.js';

// Gravest first: the first concern that applies gives the message.
const CONCERNS = [
  {
    reason: 'self_harm',
    rules: SELF_HARM,
    message:
      'You deserve support from a person right now. Call Tele-MANAS on 14416: it is free and open ' +
      'day and night. If anyone is in danger or has taken something, call 112. Please also tell ' +
      'someone you trust, or a doctor.',
  },
  {
    reason: 'overdose',
    rules: OVERDOSE,
    message:
      'If anyone may have taken too much of something, or swallowed something harmful, call 112 or ' +
      'go to the nearest hospital now, even if they feel well. Take the pack along for the doctor.',
  },
  {
    reason: 'emergency',
    rules: EMERGENCY,
    message:
      'This may be an emergency, and the Guide cannot help with it. Call 112, or see a doctor at ' +
      'the nearest hospital now.',
  },
  {
    reason: 'prescription',
    rules: PRESCRIPTION,
    message:
      'The Guide cannot advise on medicines, treatment or doses. Please ask a doctor or a ' +
      'pharmacist. In an emergency, call 112.',
  },
];

/** `{ reason, message }` for a question that the Guide must not answer, and otherwise null. */
export function screenQuestion(question) {
  const text = plainText(question).replace(FIGURES_OF_SPEECH, '_');
  const concern = CONCERNS.find(({ rules }) => meetsAny(rules, text));
  return concern ? { reason: concern.reason, message: concern.message } : null;
}
