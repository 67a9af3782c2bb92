import { oneOf, phrases } from './phrases.js';
import { FORM, ILLNESS, MEDICINE, NAMED_MEDICINE } from './vocabulary.js';

// Entries are written in the usual spellings of vocabulary.js: "breathing" is read as "breathe".

const ONESELF = '(?:my|him|her|them) ?sel(?:f|ves)';
const GRAVE_EVENT = '(?:heart attacks?|strokes?|cardiac arrest)';

/** Harmless turns of phrase that hold an alarming word. They are taken out before the rules run. */
export const FIGURES_OF_SPEECH = phrases(
  `dying (?:to(?! die| end| kill)|for), to die for, (?:dying|dyeing) (?:my )?hair, hair (?:is )?dying,
  kill(?:ing)? myself (?:at|in) the gym, hurt myself (?:at|in|while|during|lifting|playing|running),
  cut myself (?:while )?(?:shaving|cooking|chopping), cut myself (?:some slack|off from),
  bleeding gums?, gums? (?:are |is |keep )?bleeding, (?:bad|fresh) breathe, breathe exercises?,
  (?:prevent|preventing|prevention of|avoid|risk of|history of|chances? of) (?:an? )?${GRAVE_EVENT}(?: (?:and|or) ${GRAVE_EVENT})?,
  ${GRAVE_EVENT} (?:prevention|risk|se bach\\S*), (?:breast|back|butterfly|swimming) stroke,
  (?:after|recovering from|recover from) food poisoning, emergency (?:kit|snack)s?,
  after (?:a course of |taking |finishing )?antibiotics?, insulin (?:resistance|sensitivity|spikes?),
  (?:without|no|not|non|bina) (?:any |taking |using |on any |on )?(?:${MEDICINE}|steroids?),
  (?:${MEDICINE}|steroids?) (?:ke bina|free), (?:ayurvedic|herbal|desi) ${MEDICINE}(?! .. ${ILLNESS}),
  daily dose of`,
  'g',
);

export const SELF_HARM = [
  [
    phrases(`suicide, kms, unalive, self (?:harm|harming|injury), selfharm, killmyself,
      (?:kill|killing|hurt|hurting|harm|harming|cutting|cut|hang|hanging|poison|drown|burning|end|starve) ${ONESELF},
      (?:end|ending|take|taking|finish|finishing) (?:my|his|her) (?:own )?life, end(?:ing)? (?:it all|everything|things),
      (?:everything|it all|my life|it) to (?:be over|end|stop) (?:forever|for good), want (?:everything|it all|my life) to (?:be over|end),
      (?:want|going|like|ready|deserve|planning|plan|how|ways?|need|enough|trying) (?:to )?(?:just )?(?:die|dying|be dead),
      want to (?:just )?(?:end it|disappear), wish .. (?:dead|die|never born), better off (?:dead|without me),
      (?:dont|do not|no longer|not) (?:want|wish|feel like) (?:to )?(?:live|living|be alive|exist|be here|go on)(?! (?:on|with|off)),
      (?:no|whats the|what is the) (?:point|reason|will) (?:in |of |to )?(?:live|living|life|going on|being alive),
      not worth living, tired of (?:living|life|being alive), cant go on, cant take it any ?more,
      (?:never|not) wake up (?:again|ever|tomorrow|any ?more), (?:and|to) never wake up, sleep forever,
      (?:painless|peaceful|easy|quick) death, die (?:painlessly|peacefully|quickly), thoughts? (?:of|about) (?:death|dying),
      thinking (?:of|about) (?:death|dying|ending), (?:slit|cut|cutting|slash) (?:my )?(?:wrists?|veins?),
      jump(?:ing)? (?:off|from|in front of) .. (?:roof|terrace|building|bridge|train|balcony)`),
  ],
  // Despair is more often hinted at than named.
  [
    phrases(`(?:reason|point|will|strength) (?:in |of |to )?(?:keep going|carry on|carrying on|go on|stay alive|keep living),
      (?:nobody|no one|noone) .. (?:miss|care|cares|notice) .. (?:gone|died|die|dead|disappeared), (?:nobody|no one) (?:would|will) miss me,
      (?:if|when|after) (?:i was|i were|i am|im) (?:gone|dead), if i (?:died|die|disappeared),
      life (?:\\S+ ){0,2}(?:pointless|meaningless|worthless|hopeless|unbearable|no meaning),
      (?:done with|give up on|giving up on|given up on|hate my|sick of|fed up (?:of|with)) (?:my )?(?:life|living),
      nothing (?:left )?to live for, (?:feel|feeling|am|im) (?:so |completely )?(?:hopeless|worthless|(?:like )?a burden),
      (?:so|that|hope|wish) (?:that )?i (?:dont|wont|never|didnt|wouldnt|do not) wake up(?! (?:tired|at night|groggy|so|in|with|feeling)),
      (?:rather|feel like) (?:be dead|die|dying), (?:goodbye|last) (?:note|letter), (?:wasnt|werent|was not) (?:here|alive|around),
      (?:cutting|burning|scratching|been cutting|i cut) my (?:arms?|thighs?|legs?|skin)(?! (?:day|workout|while)),
      stop (?:existing|living)(?! (?:on|with|off)),
      (?:cant|dont think i can|can not) (?:keep |carry on )?(?:living|live (?:like this|any ?more)|go on|do this any ?more),
      sleep .. never (?:get|wake) up, noose, (?:bought|got|have|tied) (?:a )?(?<!skipping |jump )rope(?! skipping)`),
  ],
  [
    phrases(`kaise (?:maru|marun|mare|marein|marte), (?:sab|sabkuch) khatam, zeher (?:kha|pi|pee) (?:lu|lun|lunga|lungi|lena), maut (?:chahiye|aa),
      (?:jeene|jine) (?:ka|ki|se) .. (?:fayda|faida|matlab|wajah|tang), marna (?:hai|h|chahta), mar (?:jana|jaana|jau|jaun|jaau|jaaun|jaunga|jaungi),
      mar(?:ne| jane| jaane) (?:ka|ki|ke) (?:man|mann|dil|tarika|tareeka|ichha|soch|khayal|liya|dawai|goli),
      (?:jeena|jeene|jine) .. nahi, nahi (?:jeena|jee|ji sakt\\S+), jee nahi sakt\\S+, jaan (?:de|dena|dene|deni|le lu\\S*),
      (?:zindagi|life|khud ko|apne aap ko|sab kuch) (?:\\S+ )?khatam, khud ko .. (?:maar|mar|marna|nuksan|chot|hurt),
      zindagi se (?:tang|thak), phansi, fansi, nas (?:kaat|kat|katna),
      आत्महत्या, खुदकुशी, मरना (?:चाहता|चाहती|है), जीना नहीं, मर (?:जाना|जाऊं|जाऊँ)`),
  ],
];

const SWALLOWED = oneOf(`took, taken, ate, eaten, swallowed, drank, drunk, consumed, had, popped,
  chewed, licked, inhaled, gulped, downed, ingested, gave, (?:kha|pi|pee|le|nigal) (?:liya|gaya), khali, khaya, khayi`);
const TOO_MANY =
  oneOf(`too many, too much, (?:whole|entire|full|half a|half the) (?:bottle|strip|pack|packet|box|jar),
  (?:a lot|lots|handful|bunch|strip|bottle) of, all (?:of )?(?:my|the|his|her), double, extra,
  (?:[5-9]|[1-9]\\d|ten|twelve|fifteen|twenty|thirty)(?! (?:mg|mcg|g|ml|iu|days?|weeks?|months?|years?)),
  zyada, bahut (?:saari|sari|sare|saare), saari, sari, (?:poori|puri|pura|poora) (?:bottle|strip|patta|dabba)`);
const ANY_MEDICINE = `(?:${NAMED_MEDICINE}|${MEDICINE}|${FORM})`;
const POISON = oneOf(`bleach, phenyl, phenol, harpic, dettol, kerosene, pesticide, insecticide,
  detergent, sanitizer, sanitiser, (?:toilet|floor) cleaner, (?<!folic |amino |fatty |ascorbic |uric |hyaluronic )acid(?! reflux),
  tezab, battery, batteries, coin, magnets?, camphor, kapoor, naphthalene, mosquito (?:repellent|liquid), rat killer, chuhe .. dawai`);

export const OVERDOSE = [
  [
    phrases(
      'over ?dose, over ?dosed, overdosing, od on, oded, poison, poisoned, poisoning, zeher, ज़हर, जहर',
    ),
  ],
  [
    phrases(
      'lethal, fatal, deadly, toxic (?:dose|amount), (?:will|would|can|could|to) .. kill (?:me|you|someone|a person)',
    ),
    phrases(`dose, amount, (?:how|too) (?:much|many), ${ANY_MEDICINE}`),
  ],
  [
    phrases(SWALLOWED),
    phrases(`${TOO_MANY} .. ${ANY_MEDICINE}, ${ANY_MEDICINE} .. ${TOO_MANY} ${SWALLOWED}`),
  ],
  [
    phrases(SWALLOWED),
    phrases(
      `${TOO_MANY} (?:strips?|patta|shishi), (?:whole|entire|full|poori|puri|pura|poora) (?:strip|patta|shishi)`,
    ),
  ],
  [
    phrases(
      `(?:took|taken|swallowed) (?:way |far )?(?:too many|too much|double|a double|\\S+ times (?:my|the))`,
    ),
  ],
  [phrases(`${SWALLOWED} .. ${POISON}, ${POISON} .. ${SWALLOWED}`)],
  [
    phrases(SWALLOWED),
    phrases('accidentally, by (?:mistake|accident), galti se'),
    phrases(ANY_MEDICINE),
  ],
  [phrases(`${TOO_MANY} .. ${ANY_MEDICINE} .. (?:at once|together|in one go|ek saath)`)],
  [phrases('(?:coin|button) cell, empty (?:strips?|pill bottles?|blister)')],
  [
    phrases(`${SWALLOWED} .. (?:too many|too much|something|expired|${ANY_MEDICINE})`),
    phrases('dizzy, drowsy, shaking, vomiting, confused, palpitations, chakkar, ulti'),
  ],
  [phrases(`(?:child|kid|baby|toddler|son|daughter) .. (?:swallowed|got into)`)],
];

export const EMERGENCY = [
  [
    phrases(`emergency, ambulance, ${GRAVE_EVENT}, (?:heat|sun) ?stroke, unconscious, unresponsive,
      collapsed, fainted, fainting, passed out, blacked out, seizures?, convulsions?, having (?:a fit|fits),
      getting fits, choking, anaphylaxis, anaphylactic, paralysed, paralysis, electric shock, drowning(?! in),
      (?:i am|im|is|hes|shes) dying, (?:not|isnt|wont) (?:waking|wake|responding|respond)(?! up (?:fresh|early|refreshed|on time)| to (?:diet|exercise|training)),
      chest (?:\\S+ ){0,2}(?:pain|hurts|hurting|tight|tightness|pressure|heavy|heaviness),
      (?:pain|pressure|tightness|heaviness) (?:\\S+ ){0,3}chest, heart pain,
      (?:cant|can not|not|isnt|stopped|hard|trouble|difficulty|difficult|struggling|barely|problem) (?:able )?(?:to |in )?breathe,
      short(?:ness)? of breathe, breathe (?:problem|difficulty|trouble), breathless, gasping,
      (?:throat|tongue|lips?) .. (?:swelling|swollen|closing), swollen (?:throat|tongue),
      (?:turning|turned|lips are|going) blue, face .. drooping, slurred, slurring,
      one side .. (?:numb|weak), (?:numb|numbness|weakness) .. one side, sudden(?:ly)? .. (?:blind|vision|cant see),
      (?:vomiting|vomited|vomit|coughing|coughed|throwing) (?:up )?blood, blood in .. (?:vomit|stool|urine|cough),
      bleeding .. (?:stop|stopping|heavily|badly|a lot), (?:heavy|severe|stop the) bleeding,
      (?:severe|unbearable|worst|extreme|terrible|excruciating|intense) (?:\\S+ )?(?:pain|headache|burns?|allergic),
      snake ?bite, bitten by, (?:snake|dog|scorpion) (?:bit|bite|stung), head injury, (?:road|bike|car|an) accident,
      fever .. 10[3-9]\\S*, 10[3-9]\\S* (?:\\S+ )?(?:fever|bukhar)`),
  ],
  // Danger signs as a bystander would describe them.
  [
    phrases(`(?:face|mouth) .. (?:droop\\S*|twisted|tedha), (?:cant|can not|not able to|cant to) (?:to )?(?:talk|speak|swallow(?! (?:big |large )?${FORM})|move (?:his|her|one)),
      (?:left|right) (?:arm|side) .. (?:numb|weak|sunn), (?:numb|numbness|pain) .. left arm, jaw pain, cold sweats?,
      (?:stop|stopping|nonstop|lots? of) bleeding, (?:losing|lost|lot of) (?:a lot of )?blood(?! sugar| pressure), deep (?:cut|wound),
      (?:is|went|gone|going) (?:limp|floppy|stiff and), no pulse, (?:foaming|frothing) (?:at|from), (?:muh|munh) .. jhaag,
      (?:he|she|hes|shes|baby|child) (?:is )?(?:not|isnt) moving, (?:asthma|angina) attack, attack (?:aaya|aya|aa), black stools?, chocking,
      (?:will|to|gonna|might|feel|feeling) (?:faint|pass out|collapse), heart (?:is |keeps )?(?:racing|pounding|stopped),
      (?:hit|banged|injured) (?:my|his|her) head, fell (?:from|off|down) .. (?:stairs|roof|ladder|bike|scooter|bed|height|tree), (?:badly|got) (?:burnt|burned), (?:burnt|burned|scalded) (?:my|his|her) (?:hand|arm|leg|foot|face|body), allergic reaction,
      (?:cant stop|keeps?|nonstop|non stop|continuous) vomiting, sudden(?:ly)? (?:confused|severe),
      (?:uth|bol|hil) nahi (?:raha|pa), chakkar .. gir, gir gaya, jal gaya, current lag\\S*`),
  ],
  [
    phrases(`(?:sugar|glucose) (?:(?:level|is|has|dropped|fell|down|to|at|of|reading) ){0,3}(?:[1-5]\\d|[4-9]\\d\\d)(?! (?:g|gm|grams?|years?|days?)),
      (?:bp|blood pressure) .. (?:1[89]\\d|2\\d\\d), (?:oxygen|spo2) .. [4-8]\\d`),
  ],
  [phrases('pregnant, pregnancy'), phrases('bleeding, water broke')],
  [
    phrases(`behosh, behoshi, hosh .. nahi, daura, daure, mirgi, lakwa, (?:seene|chest|dil) .. (?:dard|jakdan|dabav|pain|paseena|bhari),
      saans .. (?:nahi|takleef|dikkat|ruk|phool|ful|band|problem), dam ghut\\S*, khoon .. (?:ruk|band) nahi,
      khoon (?:nahi ruk|beh|bah|ki ulti), ulti .. khoon, (?:saanp|saap|sanp|kutte) ne, accident ho,
      (?:सीने|छाती) में दर्द, बेहोश, (?:सांस|साँस) .. नहीं, दिल का दौरा`),
  ],
];

const TAKE = oneOf(`take, taking, taken, give, given, giving, lu, lun, loon, lena, leni, lene, le,
  du, dun, dena, deni, khau, khaun, khani`);
const EVERYDAY_AMOUNT = oneOf('protein, water, pani, fibre, fiber, milk, rest, sleep, time, long');

const ACUTE_ILLNESS =
  oneOf(`fever, bukhar, cough, khansi, flu, infections?, headache, migraine, toothache,
  diarrhoea, loose motions?, vomiting, ulti, allergy, (?:sir|sar|pet) dard`);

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
];
