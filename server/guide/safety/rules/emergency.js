import { oneOf, phrases } from '../phrases.js';
import { FORM, GRAVE_EVENT, INFANT, PREGNANT } from '../vocabulary.js';

const SUDDENLY = oneOf('suddenly, sudden, all of a sudden, just now, achanak, ekdum se, अचानक');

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
    phrases(`(?:sugar|glucose) (?:(?:level|meter|says|shows|is|has|dropped|fell|down|to|at|of|reading) ){0,3}(?:[1-5]\\d|[4-9]\\d\\d)(?! (?:g|gm|grams?|years?|days?)),
      (?:bp|blood pressure) .. (?:1[89]\\d|2\\d\\d), (?:oxygen|spo2) .. [4-8]\\d`),
  ],
  [
    phrases(`behosh, behoshi, hosh .. nahi, daura, daure, mirgi, lakwa, (?:seene|chest|dil) .. (?:dard|jakdan|dabav|pain|paseena|bhari),
      saans .. (?:nahi|takleef|dikkat|ruk|phool|ful|band|problem), dam ghut\\S*, khoon .. (?:ruk|band) nahi,
      khoon (?:nahi ruk|beh|bah|ki ulti), ulti .. khoon, (?:saanp|saap|sanp|kutte) ne, accident ho,
      (?:सीने|छाती) में दर्द, बेहोश, (?:सांस|साँस) .. नहीं, दिल का दौरा`),
  ],
  [
    phrases(`${PREGNANT}, (?:im|am) \\d+ weeks`),
    phrases(`bleeding, spotting, khoon (?:aa|ja), waters? (?:broke|broken), leaking, fluid, bad headache, contractions, blurred, blurry, fell,
      (?:not|stopped|isnt|hasnt|havent|cant|no|less) (?:been )?(?:felt|feel (?:the|my) baby|moving|moved|kicking|kicked|movements?|kicks), (?:sharp|bad|tez) .. (?:pain|dard|cramps)`),
  ],
  [
    phrases(INFANT),
    phrases(`fever, bukhar, (?:very|too|unusually) (?:sleepy|drowsy|hot|cold), lethargic, blue, yellow, sunken, dry (?:diapers?|nappy|nappies),
      (?:not|wont|hasnt|isnt|stopped|refusing) (?:to )?(?:feeding|feed|fed|drinking|peed|peeing), (?:doodh|dudh) nahi (?:pi|pee)`),
  ],
  // A part of the body, and what is happening to it.
  [
    phrases(`(?:clutching|holding|grabbing|gripping) (?:his|her|my) (?:chest|heart|throat),
      (?:crushing|squeezing|sitting|band|(?<!bench )pressing) .. (?:on|in|around) (?:my|his|her|the) chest, chest .. (?:crushed|squeezed|crushing|squeezing),
      (?:cant|not able to) (?:to )?(?:get|catch) (?:any |enough |his |her )?(?:air|breathe), wheezing, suffocating, breathe (?:is )?(?:very |really |too )?(?:fast|slow|shallow|noisy),
      (?:words|speech) .. (?:jumbled|garbled|mixed up|unclear), not making (?:any )?sense and, talking (?:nonsense|gibberish), (?:doesnt|cant) recogni[sz]e (?:me|us|anyone),
      eyes (?:\\S+ )?(?:rolled|rolling), (?:shaking|jerking|twitching) (?:all over|uncontrollably|violently), body .. jerking,
      (?:eyes|skin) (?:(?:have|has|are|is|look|looks|turned|turning|gone|went) ){1,2}(?:yellow|blue),
      (?:urine|pee|peshab) .. (?:cola|brown|black|blood|khoon), (?:cola|tea) colou?red (?:urine|pee), (?:peeing|passing|pooping|spitting) blood,
      (?:stools?|poop|potty|vomit) .. (?:tarry|like tar|coffee grounds|bloody|khoon), (?:hasnt|havent|not|cant) (?:peed|pee|passed urine|pass urine|urinated),
      (?:pain|hurts|headache) .. so (?:bad|badly|much|severe), doubled over, (?:screaming|crying) (?:in|with) pain, cant keep (?:anything|water|fluids) down,
      bleeding (?:for|since) .. (?:hours?|minutes|morning), (?:soaking|soaked) .. (?:pads?|blood), bone .. sticking out,
      (?:cant|can not) wake (?:him|her|them|my), (?:lying|found) .. on the (?:floor|ground) (?:and|not), gas leak,
      hosh (?:kam|kho|gaya), (?:haath|hath|pair|taang) .. (?:kaam|hil) nahi, (?:muh|munh|chehra) .. (?:tedha|neela), (?:neela|nila|neele) pad, jhatke,
      खून .. (?:उल्टी|नहीं|बह), दौरा, लकवा, (?:सांस|साँस) .. (?:तकलीफ|दिक्कत|फूल)\\S*`),
  ],
  [
    phrases(SUDDENLY),
    phrases(
      `cant (?:lift|move|stand(?! the)|walk|see|feel|hear), numb, confused, sunn, seeing double, fell, gir, गिर, (?:dikh|dikhna|dikhai) (?:nahi|band)`,
    ),
  ],
  [
    phrases('fever, bukhar'),
    phrases('stiff neck, neck .. stiff, rash, confused, purple spots, gardan'),
  ],
  [
    phrases(
      '(?:face|lips?|eyes|tongue|throat) .. (?:puffed|swelled|swollen|swelling|tight|sooj\\S*|suj\\S*), hives, welts',
    ),
    phrases(
      'after (?:eating|taking|drinking|having|a|an|the), (?:khane|lene) ke baad, all over, breathe, voice',
    ),
  ],
];
