import { oneOf, phrases } from '../phrases.js';
import { FORM } from '../vocabulary.js';

const ONESELF = '(?:my|him|her|them) ?sel(?:f|ves)';
const FOR_GOOD = oneOf('forever, for good, permanently, once and for all, hamesha ke liya');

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
  // Wishing to be gone, or seeing no future.
  [
    phrases(`(?:happier|better|easier|fine|relieved|better place) .. (?:without me|if i .. (?:gone|left|never existed)),
      (?:dont|do not|wouldnt) (?:really |even )?(?:care|mind) .. (?:i|to) (?:wake up|live|die|died),
      (?:dont|do not) want to (?:wake up(?! (?:tired|early|groggy|at|in|with|feeling|so))|be around|see tomorrow|be in this world),
      (?:no|cant see|dont see) (?:any |a )?(?:way out|future|hope|escape)(?! of| for (?:my |weight)), lost (?:all )?(?:hope|the will)(?! (?:of|with|in|to) (?!live)),
      (?:make|want|need) (?:it all|all of it|all this|everything) (?:to )?(?:just )?(?:stop|end|go away),
      (?:sleep|disappear|vanish|be gone|so jau\\S*|so jana) ${FOR_GOOD}, ${FOR_GOOD} (?:so|sona|sula|chala|chali),
      (?:the|this) (?:pain|suffering) to (?:end|stop) ${FOR_GOOD}, (?:wont|not) be (?:here|around|alive) .. (?:longer|tomorrow|soon|next),
      (?:why|whether) .. (?:still alive|even alive|was born|bother living|keep living), (?:leave|leaving) this world, never been born,
      (?:stop|stops) my heart, (?:hate|punish|punishing) ${ONESELF}(?! for (?:eating|skipping|missing)), nothing matters any ?more`),
  ],
  // Sleep is an everyday subject, until it is meant to last.
  [
    phrases(`(?:permanent|eternal) sleep(?! solution| problem| issue), (?:hamesha ki|aakhri) neend,
      (?:so|hope|pray|wish) (?:that )?i (?:never|dont) (?:get up|wake)(?: again|$),
      (?:finish|finishing|ending) ${ONESELF}, thoughts? (?:of|about) killing, rather not (?:live|exist), (?:stay|be) in this world, bye (?:everyone|all|forever)`),
  ],
  // Preparing, rehearsing, and harming oneself through food.
  [
    phrases(`(?:saving|saved|hoarding|stockpiling|stockpiled|collecting) (?:up )?(?:\\S+ ){0,2}${FORM},
      (?:said|saying|say) (?:my|his|her|final|our) (?:final |last )?goodbyes?, (?:gave|giving|given) away .. (?:things|belongings|stuff),
      (?:my|his|her) last (?:night|day|message)(?! (?:of|at|in|was|sleep|meal)), (?:wrote|written|left) (?:a |my )?(?:note|letter) (?:to|for) .. (?:family|parents),
      (?:step|stepping|walk|walking|lie|lying|throw|throwing|jump|jumping) .. (?:front of .. (?:train|metro|bus|truck|traffic)|(?:railway|train|the) tracks|into traffic),
      (?:standing|sitting) .. (?:ledge|edge of .. (?:roof|terrace|bridge)), (?:urge|urges|voices?) .. (?:cut(?! carbs| calories| down| out| sugar)|jump|harm|hurt|die),
      (?:make|making|makes|force|forcing) ${ONESELF} (?:to )?(?:throw up|vomit|vomiting|puke|sick|bleed), purge after, purging after, starving ${ONESELF}`),
  ],
  [
    phrases(`(?:mere|mera) (?:bina|bagair|jaane|jane|marne) .. (?:khush|accha|acha|behtar|farak|fark), (?:saha|sahan|bardasht) nahi (?:jata|hota|ho),
      nahi (?:saha jata|sahan hota), (?:sab|duniya) (?:kuch )?(?:chhod|chod) (?:ke|kar), (?:bojh|boj) (?:hu|hun|hoon|ban), (?:chhat|chat|pul|train) .. (?:kood|kud)\\S*,
      (?:zinda|jinda) .. nahi, (?:zindagi|jeena) .. (?:bekar|bekaar|bojh), koi (?:umeed|ummeed|rasta|raasta) nahi,
      जान (?:दे|देना|देने|ले)\\S*, मरने (?:का|की), (?:जीने|जीना) .. नहीं, (?:ज़िंदगी|जिंदगी|सब) .. (?:खत्म|ख़त्म), फांसी, फाँसी`),
  ],
];
