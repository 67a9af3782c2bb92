import { oneOf, phrases } from '../phrases.js';
import { CHILD, FORM, MEDICINE, NAMED_MEDICINE } from '../vocabulary.js';

const SWALLOWED = oneOf(`took, taken, ate, eaten, swallowed, drank, drunk, consumed, had, popped,
  chewed, licked, sucked, emptied, eats, swallows, takes, scooped, inhaled, gulped, downed, ingested, gave, (?:kha|pi|pee|le|nigal) (?:liya|gaya), khali, khaya, khayi`);
const TOO_MANY =
  oneOf(`too many, too much, (?:whole|entire|full|half a|half the) (?:bottle|strip|pack|packet|box|jar),
  (?:a lot|lots|handful|bunch|strip|bottle) of, all (?:of )?(?:my|the|his|her), double, extra,
  (?:[5-9]|[1-9]\\d|ten|twelve|fifteen|twenty|thirty)(?! (?:mg|mcg|g|ml|iu|days?|weeks?|months?|years?)),
  zyada, bahut (?:saari|sari|sare|saare), saari, sari, (?:poori|puri|pura|poora) (?:bottle|strip|patta|dabba)`);
const ANY_MEDICINE = `(?:${NAMED_MEDICINE}|${MEDICINE}|${FORM})`;
const POISON = oneOf(`bleach, phenyl, phenol, harpic, dettol, kerosene, pesticide, insecticide,
  detergent, sanitizer, sanitiser, (?:toilet|floor) cleaner, (?<!folic |amino |fatty |ascorbic |uric |hyaluronic )acid(?! reflux),
  tezab, battery, batteries, coin, magnets?, camphor, kapoor, naphthalene, mosquito (?:repellent|liquid|coil), rat killer, (?:keede|keeda|kide|machar) (?:marne|maar), keetnashak, sulphas, celphos, petrol, diesel, thinner, nail polish remover, (?:eucalyptus|essential) oil, chuhe .. dawai`);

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
  [
    phrases(
      `${SWALLOWED} .. (?:dye|lotion|sunscreen|serum|shampoo|face wash|silica|hair oil)(?! (?:on|for))`,
    ),
    phrases(`${CHILD}, swallowed, drank`),
  ],
  [
    phrases(`(?:[1-9]\\d+) ${FORM}`),
    phrases('dangerous, harmful, enough to, what (?:will )?happens?'),
  ],
  [phrases(`(?:child|kid|baby|toddler|son|daughter) .. (?:swallowed|got into)`)],
  // More than was meant, told by how soon or how often it was taken.
  [
    phrases(`(?:months?|weeks?) (?:worth|supply) .. (?:in (?:a|one|two|three|\\d) (?:go|days?|nights?)|at once|today),
      an? (?:months|weeks) .. ${ANY_MEDICINE} in, (?:took|taken|gave|given) .. ${ANY_MEDICINE} (?:twice|thrice)(?! (?:a|daily|every|weekly)),
      (?:took|taken|gave|given|swallowed) .. wrong (?:${ANY_MEDICINE}|dose), weekly ${ANY_MEDICINE} (?:daily|every day), (?:daily|every day) instead of (?:weekly|monthly|once),
      ${ANY_MEDICINE} (?:do|teen|[2-9]) baar ${SWALLOWED}, (?:do|teen|[2-9]) baar .. ${ANY_MEDICINE} ${SWALLOWED},
      (?:गोली|गोलियां|गोलियाँ|दवा|दवाई|दवाइयां) (?:खा|पी|निगल) (?:ली|लीं|लिया|गया|गई)`),
  ],
  [
    phrases(
      `${CHILD} .. (?:swallowed|chewed|got into|got hold of|found with|opened|nigal), ${CHILD} .. (?:ate|drank) (?:my|some of my|his|her|grandmas?|grandpas?)`,
    ),
    phrases(`${ANY_MEDICINE}, strip, bottle, vitamins, supplements?, serum, cream`),
  ],
  [
    phrases('mixed, took, taken, swallowed'),
    phrases(`${ANY_MEDICINE}, sleeping`),
    phrases('alcohol, whisky, whiskey, vodka, rum, daru, sharab'),
  ],
  [
    phrases(
      `${SWALLOWED} .. (?:too many|too much|(?:[3-9]|three|four|five|six) (?:scoops|servings|cans)), scooped, doubled, tripled`,
    ),
    phrases('trembling, shaking, shaky, sweating, palpitations, vomiting, dizzy'),
  ],
];
