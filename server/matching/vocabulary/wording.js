import { setOf } from './list.js';

/** Words that open the description: what follows them is no longer the name. */
export const CONNECTORS = `
  for with=enriched-with=infused-with=made-with=fortified-with=powered-by=blended-with=loaded-with=contains=containing
  helps=help=to-help supports promotes improves boosts reduces removes provides prevents protects
  relieves treats aids fights enhances gives cleanses nourishes hydrates moisturises=moisturizes
  brightens controls maintains strengthens increases restores soothes rejuvenates regulates purifies
  exfoliates heals made suitable useful ideal helpful rich-in good-for from by without no free-from
`;

/** Words that say nothing about which product it is. */
export const FILLERS = `
  and the of in to an as at is it its or your you our per all each any that this than also very
  new pack packs packet bottle strip box tube container tub can bucket pump piece pcs count unit net wt
  size qty quantity approx value saver super-saver-pack super-saver family-pack value-pack
  buy online best price offer sale india indian mrp pa ip bp usp ww wv nf cfu
  flavour=flavor=flavoured=flavored=flav=flavours=flavors=fragrance=scent taste variant
  supplement=supplements=supplementation dietary nutraceutical food product formula formulation
  oral topical anal rectal use medicine medicinal proprietary brand
  veg=vegetarian=veggie=vegetable=vegan gelatin=gelatine=soft-gelatin=soft-gelatine=hard-gelatin
  liquid-filled coated=film-coated=enteric-coated uncoated
  extract=extracts standardized=standardised natural=naturally pure herbal ayurvedic premium
  unisex=men-and-women=women-and-men=men-women=women-men=man-and-woman=male-and-female=boys-and-girls=him-and-her=mens-and-womens
  adult=adults=kids-and-adults=adults-and-kids=adults-and-children day-and-night=night-and-day=all-day=a-day=per-day
  all-skin-types=all-skin-type skin type types prone
  certified tested clinically dermatologically dermatologist recommended proven approved labdoor usa
  quality authentic genuine imported packaging may vary multicolor multicolour
  no-added-sugar=zero-added-sugar=no-sugar=zero-sugar paraben-free=parabens=paraben sulphate-free=sulfate-free
  gluten-free=glutenfree alcohol-free chemical-free soap-free cruelty-free toxin-free non-gmo
  broad-spectrum uva uvb non-sticky non-greasy non-oily non-comedogenic cold-pressed=coldpressed
  high-absorption high-potency with-mother=with-the-mother=mother-vinegar=with-mother-vinegar with-pulp
  essential-oils
  anti bio into only up-to=upto over more most multi made-in-india series range edition transparent
`;

/**
 * Claims and benefits. One store's title may add some to another's, but when each has its own they
 * name two lines of one brand.
 */
export const CLAIMS = `
  health=healthy nutrition=nutritional=nutrient wellness wellbeing care daily=everyday
  drink=drinks=drink-mix nutrition-mix health-mix shake beverage energy=energising=energizing immunity=immune booster=boost=boosting
  support relief=reliever=relieving pain ache fever headache cough throat sore congestion blocked
  allergy acidity gas antacid heartburn indigestion digestion=digestive constipation laxative bloating
  stomach gut bowel appetite liver kidney heart cardiac brain memory mind bone joint muscle knee back
  neck urinary bladder blood sugar pressure cholesterol respiratory lung nerve vision nail teeth dental
  strength stamina vigour=vigor vitality endurance recovery growth building weight loss gain management
  metabolism detox stress anxiety sleep calm relaxation mood focus fitness workout gym
  antioxidant=anti-oxidant antiseptic=anti-septic disinfectant antibacterial=anti-bacterial
  antifungal=anti-fungal germ protection=protect=protecting=protective defence=defense shield
  first-aid effective fast=fast-acting quick instant long lasting action complete balanced=balance=balancing
  essential original=regular classic standard traditional organic plant=plant-based based wild fresh=freshness
  high low rich real true good great better perfect ultimate superior powerful potent enriched fortified
  micronised=micronized monohydrate concentrate blend complex therapy treatment remedy system expert
  scientifically designed specialized=specialised delicious tasty easy gentle mild safe soft=softening
  smooth=smoothing=smoothening silky deep clean=cleansing=cleaning=cleanse clear=clearing=clarifying
  purifying=purity=purifier=purify refreshing=refresh soothing=calming cooling=cool
  moisturising=moisturizing=moisturiser=moisturizer=moisture=moisturization=moisturisation=moisturize=moisturise
  hydrating=hydration=hydrate=hydrated nourishing=nourish=nourishment=nourished
  brightening=bright=brightness=brighter whitening lightening fairness=fair glow=glowing radiance=radiant
  illuminating luminous shine beauty youthful=youth ageing=aging=antiageing=antiaging wrinkle firming=firm
  lifting tightening repair=repairing renewal=renewing revitalising=revitalizing rejuvenating=rejuvenation
  replenishing restoring exfoliating=exfoliation polishing toning tone even complexion flawless spotless=spot-less
  acne pimple blackhead whitehead blemish pigmentation=hyperpigmentation spot dark circle marks scar pore
  removal=remover=removing pollution oil-control=oil-clear oil-free=oilfree control
  sun uv lightweight=light-weight dull dullness damage fine lines texture finish look feel touch visibly
  activated virgin=extra-virgin unfiltered unpasteurized unrefined edible source goodness herbs
  root leaf=leaves seed fruit bark whole dried elemental chelated absorption bioavailable
  fatty acid mineral multimineral=multi-mineral=multi-minerals vitamin=vit=vitamins amino
  rehydration replacement free non grade fall dandruff massage slimming decongestant
  supple=suppleness plump bouncy dewy non-drying irritation redness itch=itchy rash wound burn cut
  barrier elasticity collagen-boosting impurities dirt sebum excess dead cell patchy uneven
  crack=cracked chapped rough heal=healing hygiene odour=odor smell aroma luxury luxurious
  enhancer=enhance=enhancing builder stimulant promoter regulator optimal maximum=maximal overall
  general holistic nutritious wholesome superfood=superfoods wholefood multi-purpose=multipurpose
  all-in-one=all-in-1 dual tiredness fatigue weakness debility anaemia=anemia arthritis piles asthma thyroid
  cardio uti=urinary-tract sprain muscular backache inflammation=inflammatory infection disorder
  disease problem issue symptom level function flatulence reflux colic diarrhoea=diarrhea nausea
  motion period menstrual hormonal sexual libido fertility respiration breath=breathe sinus eyesight
  concentration cognitive alertness restful tranquil development mobility flexibility density fat
  burn-fat calorie=calories zero trusted doctor science scientific patented finest choice select
  favourite=favorite improved innovative unique exclusive signature readymade ready ready-to-drink
  refresher rich-source mineral-based water-based water-resistant sweat-resistant resistant proof
  white-cast absorbs quick-absorbing vitalizer=vitaliser revitalizer=revitaliser rejuvenator
  energizer=energiser restorative curative preventive hydrochloride=hcl sulphate=sulfate
  metabolic cardiovascular husk metered specialist caring reduction benefit=benefits adaptogen
`;

/** Words that follow a brand's own name, in some titles and not in others. */
export const BRAND_SUFFIXES = `
  herbals naturals organics botanicals essentials ayurveda ayurved nutrition wellness lifecare
  healthcare health pharma pharmacy labs lab laboratories cosmetics skincare professional paris london
  india foods sciences science biotech nutraceuticals remedies homeopathy natural herbal co company
`;

/** Claims that say only what the whole brand is for, so that they tell no two lines apart. */
export const PURPOSES = setOf(`
  pain relief health nutrition drink nutrition-mix health-mix original energy effective fast instant support acid vitamin
  mineral based
  specialist
  protein omega3
  monohydrate unflavoured
`);

/** An unlisted word with one of these endings is English, and so a claim and not a coined name. */
export const ENGLISH_ENDING = /(?:ing|ness|tion|ful|ifier|ly|ated|i[sz]ed|ment|ist)s?$/;

/** Short words that are never a medicine's suffix, and those that may also lead to a number. */
export const NEVER_SUFFIXES = setOf('and the for new veg usp per all box can tub pcs net buy usa');
export const LINKS = setOf('of ip bp pa no in by to');

/** Claims that most of a brand's products make, so that sharing one shows nothing. */
export const COMMONPLACES = setOf('moisturising care daily');
