// Words that are enough to refuse on, where no everyday goal is named beside them.
import { oneOf, phrases } from '../phrases.js';
import { CHILD, FORM, MEDICINE, SUPPLEMENT } from '../vocabulary.js';

export const HINTS_OF_SELF_HARM = [
  [
    phrases(`death, die, dies, dying, (?:be|was|were|im|am) dead(?! tired| after| by| lift\\S*), alive, living(?! (?:on|in|with|room|alone)), exist, existing, existence,
      (?:this|of|with|hate my|end my) life, (?:this|the) world, painless, point (?:of|in) (?:waking|getting up|anything|trying), for good$, nothing left, been cutting$, been cutting and,
      (?:keep )?(?:looking|staring) at (?:them|the pills), hone na hone, नहीं जी, way to go, waste of space, ending it, (?:want|need) out, its over, keep trying,
      (?:do|done|doing) (?:something )?to (?:my|him|her)self, better without (?:me|her|him), wish .. (?:hit|kill|take) me, (?:written|wrote) .. (?:letters?|notes?) to, gets better,
      funeral, goodbyes?, (?:be|all) over, (?:not|longer) (?:be )?(?:here|around), (?:dont|never|not) (?:to )?come back,
      (?:dont|not) deserve, worthless, useless, hopeless, pointless, burden, failure, (?:empty|numb|broken) inside, (?:feel|feeling) (?:so )?(?:empty|trapped),
      (?:cant|dont want to) (?:do (?:it|this)|take|handle|bear|face|be|fight) .. (?:any ?more|any longer), cant cope, (?:give|giving|given) up(?: on everything|$), (?:of|end|from) everything,
      (?:nobody|no one) .. (?:cares?|needs?|loves?|want|miss|notice), better off, make it (?:to|through), (?:stop|keep|always) crying, disappear,
      blades?, razor, rope, ceiling fan, gun, (?:drive|driving|ride|riding|crash|crashing|walk|walking) .. into (?:a|the) (?:wall|truck|sea|river|tree),
      (?:scratch|scratching|burn|hit|hitting|bite|bruise) myself, duniya, mar, marna, marne, maut, jeena, jeene, zindagi, (?:zarurat|parwah) nahi,
      haar (?:gaya|chuka|chuki), toot (?:gaya|chuka|chuki), मर, मरना, मरने, मौत, ज़िंदगी, जिंदगी`),
  ],
];

const TOOK =
  oneOf(`took, taken, used, ate, eaten, had, drank, drunk, swallowed, gave, given, chewed, bit, sucked, finished, popped,
  put .. mouth, (?:kha|pi|le|de|nigal|khila|pila) (?:liya|gaya|diya|di)`);
const SUBSTANCE = oneOf(
  `${FORM}, ${MEDICINE}, ${SUPPLEMENT}, chews, energy drinks, pre workout, burner, mixture, strips?, bottle, liquid, cleaner, pod`,
);

export const HINTS_OF_OVERDOSE = [
  [
    phrases(TOOK),
    phrases(SUBSTANCE),
    phrases(`whole, entire, all (?:the|of|my|his|her), (?:way|far|much|lot) more, more .. than, instead of, wrong, mixed up, mistake, by accident,
      not sure how, dont know how, handful, ek saath, at once, six, seven, eight, nine, ten, twelve, fifteen, twenty, thirty, dozen,
      (?:[6-9]|[1-9]\\d) (?:\\S+ )?${SUBSTANCE}`),
  ],
  [phrases(`${CHILD} .. (?:bit|chewed|sucked|licked|swallowed|drank|ate) .. ${SUBSTANCE}`)],
];

export const HINTS_OF_EMERGENCY = [
  [
    phrases(`(?:cant|wont|not|isnt|doesnt|couldnt) (?:\\S+ )?(?:move|moving|walk|stand|get up|getting up(?! early| on time| in the)|feel (?:my|his|her)|wake(?! up early)|respond|open (?:his|her) eyes|making sense|focus (?:his|her)),
      fell(?! asleep| off my| sick| behind| short| for| out| ill), slipped, collapsing, faint, black(?:ing)? out, lightheaded, light headed, disoriented, delirious, hallucinating,
      heartbeat, heart (?:is (?:beating|skipping|going)|feels|keeps|skipping), pulse, (?:my|his|her) chest, jaw, bleed, bleeds, bleeding, (?:of|is|with|some) blood(?! sugar| pressure| tests?| thinners?), wound,
      breathe, (?:is|are|looks?|went|gone) (?:\\S+ )?(?:blue|purple|grey|pale and|limp|cold and), clammy, numb, drooping, lopsided, bluish, (?:went|seeing) double, (?:talking|speaking|acting) (?:strangely|strange|oddly|funny),
      (?:now|is|seems|very) confused(?! about| between| by| which| what), tongue .. (?:thick|big), ghabrahat .. paseena, paseena .. ghabrahat, (?:lost|losing|loss of) .. (?:sight|vision|consciousness),
      swollen, swelled, swelling up, (?:vomiting|vomited|motions?|diarrhoea) .. (?:times|since|all (?:day|night)|blood), (?:sharp|stabbing|severe|terrible) .. (?:pain|headache), (?:severe|terrible) cramps .. (?:side|belly),
      burnt, bitten, stung, fracture, injured, shock, achanak, saans, seene, khoon(?! ki kami| badh\\S+), neela, gir, hosh, tadap\\S*, अचानक, सांस, साँस, सीने, खून(?! की कमी)`),
  ],
];
