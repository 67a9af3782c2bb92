import { phrases } from '../phrases.js';
import { GRAVE_EVENT, ILLNESS, MEDICINE } from '../vocabulary.js';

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
  baby (?:hair|corn|spinach|fat|oil|steps), (?:post|after) (?:my )?(?:pregnancy|delivery), daily dose of,
  nursing (?:student|job|shifts?), (?:days?|weeks?|months?) old (?:tub|jar|pack|bottle), (?:out of|lose my) breathe`,
  'g',
);
