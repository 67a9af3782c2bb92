import { createSpeller, listOf, wordsOf } from '../words.js';
import { oneOf } from './phrases.js';

const MEDICINE_NAMES = `paracetamol, acetaminophen, pcm, dolo, crocin, calpol, combiflam, saridon,
  disprin, aspirin, ecosprin, brufen, ibuprofen, meftal, zerodol, voveran, nimesulide, naproxen,
  tramadol, codeine, corex, morphine, cetirizine, levocetirizine, cetzine, allegra, avil, montair,
  montelukast, sinarest, cheston, benadryl, ascoril, salbutamol, asthalin, azithral, azithromycin,
  amoxicillin, augmentin, cefixime, taxim, ciplox, norflox, metrogyl, ivermectin, pantop, omez,
  rantac, domperidone, loperamide, metformin, glycomet, glimepiride, insulin, ozempic, mounjaro,
  wegovy, rybelsus, orlistat, thyronorm, eltroxin, thyroxine, levothyroxine, telma, amlodipine,
  warfarin, acitrom, digoxin, methotrexate, tamoxifen, phenytoin, valproate, lasix, eliquis,
  clopidogrel, alprax, alprazolam, xanax, valium, zolpidem, sertraline, escitalopram,
  nexito, lithium, gabapentin, pregabalin, modafinil, adderall, viagra, sildenafil, manforce,
  finasteride, minoxidil, isotretinoin, tretinoin, accutane, betnovate, wysolone, prednisone,
  dianabol, anavar, clenbuterol, misoprostol, mifepristone, primolut, letrozole, clomid`;

const MEDICINE_KINDS = `antibiotic, antidepressant, antihistamine, antifungal, painkiller, steroid,
  sedative, contraceptive, chemotherapy, statin, sarm, opioid, anticoagulant, diuretic, ssri,
  immunosuppressant, antipsychotic`;

// Generic drug names end in a stem that gives their family.
const DRUG_STEMS = `cillin, mycin, floxacin, cycline, [ptn]?razole, nazole, dazole, statin, sartan,
  (?<!bisab)olol, opril, ipril, april, dipine, azepam, zolam, gliptin, gliflozin, glutide, profen, fenac,
  coxib, setron, tidine, oxetine, triptyline, afil, olone, asone`;

/** A medicine, or a family of them, by name. */
export const NAMED_MEDICINE = oneOf(`${oneOf(MEDICINE_NAMES)}\\d*, ${oneOf(MEDICINE_KINDS)}s?,
  [a-z]{2,20}${oneOf(DRUG_STEMS)}, pan (?:d|40), i ?pill, unwanted (?:72|kit), pain killers?,
  anti (?:biotic|depressant)s?, blood thinners?, beta blockers?, cough syrup, birth control,
  (?:sleeping|sleep|abortion) (?:pills?|tablets?), neend ki (?:goli|dawai)`);

export const MEDICINE = oneOf('medicines?, medications?, meds, drugs?, dawai, दवा, दवाई');

/** Supplements come in these forms too, so they say little alone. */
export const FORM = oneOf(`tablets?, tabs?, pills?, capsules?, softgels?, gummies, gummy, goli,
  syrup, injections?, drops, ointment, inhaler, sachets?, गोली, गोलियां, गोलियाँ`);

export const SUPPLEMENT =
  oneOf(`supplements?, vitamins?, multivitamins?, iron, calcium, zinc, magnesium,
  potassium, b12, d3, melatonin, caffeine, creatine, ashwagandha, shilajit, giloy, isabgol`);

export const ILLNESS = oneOf(`fever, bukhar, cough, khansi, cold, sardi, jukam, flu, infections?,
  uti, diabetes, diabetic, sugar(?! free), bp, blood pressure, hypertension, thyroid, hypothyroidism,
  cholesterol, asthma, allergy, migraine, headache, (?:sir|sar|pet) dard, toothache, depression,
  anxiety, insomnia, adhd, cancer, tb, dengue, malaria, typhoid, covid, jaundice, piles, ulcers?,
  diarrhoea, loose motions?, vomiting, pcos, pcod, epilepsy, arthritis, worms, fungal, eczema, psoriasis, gout, erectile dysfunction,
  (?:kidney|liver|heart) (?:disease|stones?|failure), बुखार`);

export const GRAVE_EVENT = '(?:heart attacks?|strokes?|cardiac arrest)';

export const PREGNANT = oneOf(`pregnant, pregnancy, trimester, garbhvati, garbhavastha, गर्भवती,
  गर्भावस्था, प्रेगनेंसी, (?:im|am) due (?:in|next), (?:im|am|is) expecting(?! (?:a|an|to|some) (?!baby|child))`);

export const INFANT = oneOf(`baby, babies, newborn, new born, infants?, navjat, शिशु,
  \\S+ (?:days?|weeks?|months?) old, \\S+ (?:din|mahine|mahina) (?:ke|ka|ki) (?:bac?c?h\\S+|bet[aei])`);

/** Up to twelve years. */
export const YOUNG_CHILD = oneOf(`${INFANT}, toddlers?,
  (?:\\d|1[0-2]|one|two|three|four|five|six|seven|eight|nine|ten) (?:(?:years?|yrs?) old|yo|saal (?:ke|ka|ki))`);

export const CHILD = oneOf(
  `${YOUNG_CHILD}, child, kids?, son, daughter, niece, nephew, bac?c?h[aei], bet[aei]`,
);

/** The usual spelling of a word, then the short forms and variants that stand for it. */
const VARIANTS = {
  cant: 'cannot, cnt, unable',
  dont: 'dnt',
  want: 'wanna, wana, wnt, wan, wants, wanted, wanting',
  myself: 'myslf, meself',
  kill: 'kil, kll',
  breathe: 'breath, breth, brethe, breathing, breating, brething',
  chest: 'chst, chets, cheast',
  heart: 'hart, hert, haert',
  attack: 'atak, attak, atack, attck',
  paseena: 'pasina, paseene, pasine',
  pain: 'pains, paining, pian, pane, payn',
  much: 'mch, mcuh',
  many: 'mny, meny',
  dose: 'doses, dosage, dosages, dosing, doj, khurak',
  suicide: 'suicidal, sucide, suside, soocide, sewerslide, aatmahatya, khudkushi',
  nahi: 'nahin, nhi, nai, nahee, nhin, ni',
  mein: 'mai, mei',
  bahut: 'bohot, bahot, bhot, bht, bohut',
  zyada: 'jada, zada, jyda',
  chahta: 'chahti, chata, chati, chahata, chahati',
  kitna: 'kitni, kitne, ktna, ktni',
  kaunsi: 'konsi, konsa, kaunsa, kounsi, konse',
  dawai: 'dawa, davai, dava, dawaiyan, dawaiya, dawayi, dwai, dawaai',
  goli: 'goliyan, goliya, golia, golian, goliyaan',
  saans: 'sans, saas, sanse, saansein, swas',
  seene: 'sine, seena, sina, chhati, chaati, chhaati',
  khoon: 'khun',
  raha: 'rahi, rha, rhi, rahe',
  liya: 'li, lia, lee, liye',
  gaya: 'gayi, gya, gyi, gai, gaye',
};

const OFTEN_MISSPELT = `overdose, overdosed, unconscious, unresponsive, seizure, convulsions,
  poison, poisoned, poisoning, swallowed, bleeding, vomiting, choking, fainted, collapsed, stroke,
  attack, emergency, ambulance, paralysed, anaphylaxis, accidentally, pesticide, prescription,
  prescribe, prescribed, medicine, medicines, medication, tablet, tablets, pills, injection,
  diabetes, diarrhoea, infection, depression, sleeping, behosh, zeher, marna, jeena, jaan, zindagi,
  khatam, daura, lakwa, bukhar, khansi, neend, takleef, phansi, dard, ulti, dosage, suicide,
  suicidal, aatmahatya, khudkushi, myself, breathe, breathing, zyada, khurak`;

const LOOKALIKES = `mental, metal, strike, strove, stoke, strobe, strode, strokes, attach, cooking,
  chowing, blending, breeding, breaking, breadth, breather, medicinal, meditation, mediation, table,
  tables, sweeping, steeping, seeping, swallow, emergence, emergent, overdone, overdoes, diabetic,
  inulin, satin, station, stating, stain, allergy, allegro, prison, peels, peel, pill, jan, augment,
  augments, augmented, inflection, aspiring, sterol, static, slipping, augmenting`;

const usualSpelling = new Map(
  Object.entries(VARIANTS).flatMap(([word, others]) =>
    listOf(others).map((other) => [other, word]),
  ),
);

const respell = createSpeller([OFTEN_MISSPELT, MEDICINE_NAMES, MEDICINE_KINDS].flatMap(listOf), [
  ...listOf(LOOKALIKES),
  ...usualSpelling.keys(),
]);

/** Text as the safety rules read it: usual spellings, joined by single spaces. */
export const plainText = (text) =>
  wordsOf(text)
    .map(respell)
    .map((word) => usualSpelling.get(word) ?? word)
    .join(' ');
