import { setOf } from './list.js';

/** Words that make another product of the same line. Any word of one or two letters is one too. */
export const LINE_WORDS = `
  plus forte=fort gold silver platinum diamond max=maxx pro ultra advance=advanced extra double
  triple super duo trio total active=activ rapid lite=light mini mega strong special xl xxl xtra
  prime elite black red blue green white pink yellow purple brown raw isolate=iso hydrolysed=hydrolyzed=hydro
  beginner=beginners performance sport=sports cold flu spas dsr xt neo next ace
  intense=intensive matte=mattifying tinted foaming=foam waterproof micellar peel-off=peeloff=peel sheet
  tan=detan=de-tan unsweetened diabetic=diabetes keto lean mass slim power
  sugar-free=sugarfree=sf=sugarless=sugar-less=without-sugar
  dt=dispersible=disintegrating=fast-dissolve=mouth-dissolving sr=sustained-release er=extended-release pr=prolonged-release
  cr=controlled-release mr=modified-release ds=double-strength triple-strength extra-strength
  fragrance-free=unscented mix zero
`;

/** Line words that are ordinary praise once the name is over: "advanced formula", "extra care". */
export const PRAISE = `
  ultra advance extra double triple super total active rapid lite strong special raw performance
  intense matte power pro max cold flu diabetic lean mass slim prime sport white black green red
  blue pink yellow purple brown fragrance-free foaming keto next tan mix zero
`;

/** Line words that, on a cream or a wash, may only strengthen the claim that follows. */
export const INTENSIFIERS = setOf('intense ultra extra super advance');

/** Words that say nothing alone, but name the plain line where another title has its own word. */
export const PLAIN_LINES = setOf('original natural pure herbal premium');

/** Those that are a line's name even at the end of a title. */
export const BASE_LINES = setOf('original natural standard');

/** Line words that say no more than the strength does. */
export const GRADES = setOf('triple-strength extra-strength');

/** Suffixes of nutrition drinks that stand for diabetes. */
export const FOR_DIABETES = setOf('d dm db');

export const AUDIENCES = `
  men=man=mens=male=him=gents women=woman=womens=female=her=ladies
  kids=kid=child=children=childrens=toddler junior=jr paediatric=peadiatric=pediatric=ped=paed
  boys girls baby=babies=infant=new-born=newborn teen=teenager senior=elderly mother=mothers=mom=mama=prenatal=pregnancy
`;

export const TIMES = `day night=overnight=nite`;

export const SKIN_TYPES = `oily dry sensitive normal combination`;

/** Ways of taking a tablet that stores often leave out, though two of them never agree. */
export const INTAKES = `chewable=chew effervescent=fizz sublingual`;

export const GRINDS = `crunchy=crunch=chunky creamy`;

/** How a tablet releases its drug. Some pharmacies add this after the form, and others do not. */
export const RELEASES = `sr er pr cr mr dt md ir`;
