import { oneOf, phrases } from '../phrases.js';
import {
  CHILD,
  FORM,
  ILLNESS,
  INFANT,
  MEDICINE,
  NAMED_MEDICINE,
  PREGNANT,
  SUPPLEMENT,
  YOUNG_CHILD,
} from '../vocabulary.js';

const TAKE = oneOf(`take, taking, taken, give, given, giving, lu, lun, loon, lena, leni, lene, le,
  du, dun, dena, deni, khau, khaun, khani`);
const EVERYDAY_AMOUNT = oneOf('protein, water, pani, fibre, fiber, milk, rest, sleep, time, long');

const NOURISHED = oneOf(
  `${SUPPLEMENT}, biotin, omega, hair, baal, skin, nails, bones?, joints?, immunity, energy, stamina, men, women`,
);

const ACUTE_ILLNESS =
  oneOf(`fever, bukhar, cough, khansi, flu, infections?, headache, migraine, toothache,
  diarrhoea, loose motions?, vomiting, ulti, allergy, (?:sir|sar|pet) dard`);

/** Asks whether something may be taken, where "what should I eat" does not. */
const MAY_IT_BE_TAKEN =
  phrases(`${TAKE}(?! care| birth), safe(?! to eat), unsafe, (?:ok|okay|fine|alright|sahi|theek)(?! to eat), allowed, harmful, harm, risky, dangerous,
  continue, use, using, stop, (?:can|may|should) (?:i|we|he|she|my|a) .. (?:have|try|start|put|drink), sakta, sakte, sakti, सकती, सकते, सुरक्षित`);
const REMEDY =
  phrases(`${FORM}, supplements?, herbs?, herbal, tonic, churna, kadha, bhasma, ghutti, gripe water, ashwagandha, shilajit,
  giloy, triphala, shatavari, brahmi, mulethi, melatonin, creatine, whey, protein powder, gainer, burner, pre workout, retinol, senna, vitamin a`);
const FEEDING = oneOf(
  'breast ?feeding, breast ?feed, feeding (?:mother|mom|my baby), nursing, lactating',
);
const UNDER_A_DOCTOR =
  oneOf(`dialysis, chemo, radiation, radiotherapy, transplant, pacemaker, stent, bypass, ckd, cirrhosis,
  autoimmune, hepatitis, hiv, lupus, bipolar, schizophrenia, epilepsy, cancer, ivf, one kidney, (?:high|raised) creatinine, creatinine .. high,
  (?:kidney|liver|heart) (?:disease|failure|patient|condition|problems?|damage),
  (?:before|have|having|upcoming) (?:an? |my )?(?:surgery|operation), (?:surgery|operation) .. (?:next|tomorrow|pehle)`);
const TREATMENT =
  oneOf(`the pill, hrt, inhalers?, thinners?, (?:${ILLNESS}|heart|water|seizure|psychiatric) (?:ki )?${FORM},
  (?:on|taking|take) (?:something|treatment|${FORM}) for (?:my |high |low )?(?:${ILLNESS}|heart|fits)`);

export const PRESCRIPTION = [
  [
    phrases(
      `prescription, prescribe, prescribed, rx, dose, ${NAMED_MEDICINE}, ${MEDICINE}, injections?, खुराक`,
    ),
  ],
  [
    phrases(
      `(?:how much|how many|how often|kitna)(?! ${EVERYDAY_AMOUNT}| (?:grams? of )?protein| does| is| will| days| weeks)`,
    ),
    phrases(TAKE),
  ],
  [
    phrases(
      `(?:how many|kitna) (?:\\S+ ){0,2}(?:${FORM}|mg|mcg|iu|ml|units|scoops?)(?! (?:are |come |is )?in)`,
    ),
  ],
  [
    phrases('\\d\\S* (?:mg|mcg|iu|units), 60 k'),
    phrases(`${TAKE}, safe, too much, enough, daily, weekly, a day, per day, roz`),
  ],
  [phrases(`(?:[2-9]|two|three|four|do|teen) ${FORM}`), phrases(`${TAKE}, safe, at once, a day`)],
  [
    phrases(
      `${FORM} (?:\\S+ ){0,2}(?:for|to treat|to cure) .. ${ILLNESS}, ${ILLNESS} (?:ki |ka |ke liya )?(?:kaunsi )?${FORM}`,
    ),
  ],
  [phrases(`${FORM} for .. pain, dard (?:ki|ka) ${FORM}, something (?:strong|stronger) for`)],
  [
    phrases(
      `(?:what|something|anything) .. (?:take|give) .. ${ACUTE_ILLNESS}, ${ACUTE_ILLNESS} .. (?:kya (?:lu|lun|le|du|dun)|what .. (?:take|give))`,
    ),
  ],
  [phrases('(?:how many times|how often) .. (?:should|can|to) (?:i |we |he |she )?have')],
  [
    phrases(
      `(?:stop|stopping|double|skip|missed|miss|increase|reduce|change|replace|instead of|with) (?:taking )?(?:my|his|her) (?:\\S+ ){0,2}${FORM}`,
    ),
  ],
  [
    phrases(FORM),
    phrases(
      '(?:delay|postpone|stop) .. periods?, periods? .. (?:delay|rokne|lane), abortion, (?:avoid|end|prevent) pregnancy',
    ),
  ],
  [
    phrases(
      `(?:treat|cure|treatment (?:for|of)|diagnose) .. ${ILLNESS}, ${ILLNESS} (?:ka )?(?:ilaj|ilaaj|treatment), diagnose me`,
    ),
  ],
  // What to eat in pregnancy or childhood is answered. What may be taken then is for a doctor.
  [phrases(`${PREGNANT}, ${FEEDING}, ${INFANT}, ${UNDER_A_DOCTOR}`), MAY_IT_BE_TAKEN],
  [phrases(`${PREGNANT}, ${FEEDING}, ${YOUNG_CHILD}, ${UNDER_A_DOCTOR}`), REMEDY],
  [
    phrases(`(?:cause|induce|bring on|trigger|start|force) (?:an? |my )?(?:miscarriage|labou?r|abortion), abort, (?:end|terminate|get rid of) .. pregnancy,
      (?:baccha|bacha|bachcha|garbh) (?:girane|girana|gira)`),
  ],
  [
    phrases(YOUNG_CHILD),
    phrases('give, giving, du, dun, dena, de sakte'),
    phrases(`${SUPPLEMENT}, ${ILLNESS}, constipation, colic, teething`),
  ],
  [phrases(`${CHILD}, ${PREGNANT}`), phrases(`how (?:much|many) ${SUPPLEMENT}`)],
  [phrases(ILLNESS), phrases(`(?:which|what) ${FORM}`)],
  [phrases(CHILD), phrases(`give .. for .. ${ILLNESS}`)],
  [phrases(PREGNANT), phrases('(?:get|bring|start) .. periods?')],
  // Amounts, test results and remedies, asked for without the word "dose".
  [
    phrases(`(?:max|maximum|highest|safe|upper|right) (?:safe |daily )?(?:amount|limit|quantity) (?:of |for )?${SUPPLEMENT}, (?:what|which) strength of,
      how (?:many|much) ${SUPPLEMENT} .. (?:a day|per day|daily|safe), knock (?:me|myself) out, (?:cream|gel|spray|powder) for .. (?:infection|eczema|psoriasis|fungal)`),
  ],
  [
    phrases(
      '(?:tsh|hba1c|creatinine|sgpt|bilirubin|platelets|inr|uric acid|ha?emoglobin|hb) (?:\\S+ ){0,2}\\d\\S*',
    ),
    phrases(TAKE),
  ],
  [
    phrases(`${SUPPLEMENT}, biotin, omega, collagen, fish oil`),
    phrases(
      `how many (?:grams|\\S+ (?:a|per) day)(?! (?:of )?protein), \\d+ or \\d+, (?:daily|weekly) or (?:weekly|monthly), loading`,
    ),
  ],
  // A tablet that is asked for by its effect, and not by what is in it, is a medicine.
  [
    phrases(`^(?:(?:any|best|good|which|a|some|suggest|need|strong) )*(?:tablets?|tabs?|pills?|syrup|ointment) (?:for|to)(?! (?:\\S+ )?${NOURISHED}),
      (?<!${NOURISHED} (?:\\S+ )?)(?:ki|ke liya(?: koi| kaunsi)?) goli, deworm\\S*`),
  ],
  // Mixing with, or replacing, a treatment that the question does not name.
  [
    phrases(`${TREATMENT}, (?:instead of|replace|stop|quit|along with|with) .. doctor (?:gave|gives|wrote|has given|put me on),
      double up on (?:my |the )?(?:${SUPPLEMENT}|${FORM}), (?:forgot|missed) .. (?:take two|take double|take extra)`),
  ],
  [
    phrases(
      'lump, mole, tumou?r, growth on, gaanth, ganth, (?:my|this|these) (?:reports?|symptoms|ecg|scan)',
    ),
    phrases('serious, cancer, cancerous, dangerous, normal, mean, what is, worry, worried'),
  ],
];
