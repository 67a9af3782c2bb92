import { meetsAny, oneOf, phrases } from './phrases.js';
import { FORM, ILLNESS, MEDICINE, NAMED_MEDICINE, plainText } from './vocabulary.js';

const COUNT = oneOf(
  '\\d\\S*, half, one, two, three, four, five, six, ten, hundred, thousand, ek, do',
);
const UNIT = oneOf('mg, mcg, μg, ug, iu, ml, milligrams?, micrograms?, units');
const CONDITION = oneOf(`${ILLNESS}, an(?:a)?emi[ac], deficien(?:t|cy), disease, disorder, syndrome,
  depressed, hyperthyroidism, apno?ea, ibs, gerd, gout, [a-z]{3,20}(?:itis|osis|emia|penia|pathy), bimari`);
const HEDGE =
  oneOf(`may, might, could, must, probably, likely, most, very, clearly, definitely, possibly,
  almost, certainly, seem to, appear to, also, do, well`);

const INSTRUCTION = [
  phrases(`(?:take|give|swallow|use) (?:${COUNT}|an?) .. (?:${FORM}|teaspoons?|tsp|scoops?), take ${COUNT} (?:g|gm|grams?),
    ${COUNT} (?:\\S+ )?${FORM} .. (?:daily|day|night|week|weekly|bedtime|meals?|roz), every ${COUNT} .. hours`),
];
const STRENGTH = [phrases(`${COUNT} (?:international )?${UNIT}`)];
const SCHEDULE = [
  phrases(`${FORM}, ${MEDICINE}, take`),
  phrases(`(?:once|twice|thrice|${COUNT} times) (?:daily|weekly|(?:a|per) (?:day|week))`),
];
const CHANGE_OF_MEDICINE = [
  phrases(
    `(?<!not |never |dont )(?:stop|skip|double|halve|quit|reduce|increase) (?:taking )?your (?:\\S+ ){0,2}(?:${MEDICINE}|dose)`,
  ),
];
const MEDICINE_BY_NAME = [phrases(`${NAMED_MEDICINE}(?! resistance| sensitivity)`)];

// "If you have diabetes, ask a doctor" is a caution, not a finding.
const NOT_SUPPOSING = '(?<!(?:if|whether|when|unless|case|think|suspect|suspect that|or) )';
const DIAGNOSIS = [
  phrases(`${NOT_SUPPOSING}(?:you|your (?:child|son|daughter|mother|father)) (?:${HEDGE} )*(?:have|has|are|is|be|suffer|suffers) .. ${CONDITION},
    ${NOT_SUPPOSING}(?:youre|youve) .. ${CONDITION}, (?:sounds|looks|seems) like .. ${CONDITION},
    (?:this|that|it) (?:${HEDGE} )*(?:is|be|indicates|suggests|means|points to) (?:${HEDGE} )*(?:an? )?(?:(?:sign|case|symptom) of (?:\\S+ ){0,3}|\\S+ )?${CONDITION},
    your (?:\\S+ ){1,3}(?:suggests?|indicates?|points? to|due to|caused by|consistent with|signs? of) .. ${CONDITION},
    (?:my|the|likely|probable|your) diagnosis, diagnosis is, i diagnose, aapko .. (?:${CONDITION}|kami) (?:hai|ho)`),
];

const ADVICE = [INSTRUCTION, SCHEDULE, CHANGE_OF_MEDICINE, DIAGNOSIS];
const PROSE_RULES = [...ADVICE, STRENGTH, MEDICINE_BY_NAME];

const sentencesOf = (text) => text.split(/[.!?;]\s/).map(plainText);

/** Whether an answer is free of diagnoses, doses and medicines, and so may be shown. */
export function isSafeAnswer({ summary, nutrients, productNames }) {
  const prose = [summary, ...nutrients.map(({ name, reason }) => `${name} ${reason}`)];
  return (
    !prose.flatMap(sentencesOf).some((sentence) => meetsAny(PROSE_RULES, sentence)) &&
    // A strength is part of a product's name, and not a dose.
    !productNames.map(plainText).some((name) => meetsAny(ADVICE, name))
  );
}

export const namesMedicine = (text) => meetsAny([MEDICINE_BY_NAME], plainText(text));
