import { setOf } from './list.js';

/** Words that open the description: what follows them is no longer the name. */
export const CONNECTORS = `
  for with=w-/=enriched-with=infused-with=made-with=fortified-with=powered-by=blended-with=loaded-with=contains=containing
  helps=help=to-help supports promotes improves boosts reduces removes provides prevents protects
  relieves treats aids fights enhances gives cleanses nourishes hydrates moisturises=moisturizes
  brightens controls maintains strengthens increases restores soothes rejuvenates regulates purifies
  exfoliates heals made suitable useful ideal helpful rich-in good-for from by without no free-from
  worlds-no-1=indias-no-1=worlds-number-1=indias-number-1 lightens
  whitens clears cleans softens smoothens smooths repairs revives refreshes replenishes renews
  tightens firms unclogs fades evens lifts locks keeps makes builds kills eases calms
  combats corrects minimises=minimizes delivers offers includes=including has acts works lowers
  manages stimulates supplies targets tones detoxifies energises=energizes balances
  blocks retains revitalises=revitalizes eliminates cures checks
  to-reduce=to-improve=to-boost=to-support=to-promote=to-remove=to-prevent=to-control=to-increase=to-relieve=to-build=to-manage=to-treat=to-maintain
  based-on derived-from=sourced-from=extracted-from effective-in=effective-for=effective-against
  beneficial against
  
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
  w-/-w=w-/-v=v-/-v form collection flip-top sealed single-use pair
  fssai gmp fda iso-certified who-gmp ayush-approved regd registered lab-tested
  third-party-tested informed-choice trustified halal kosher in-us in-vivo in-vitro made-in-usa
  made-in-uk dermatologist-tested hypoallergenic non-irritating non-acnegenic non-habit-forming
  non-addictive soy-free dairy-free lactose-free gelatin-free preservative-free=no-preservatives
  silicone-free sls-free=sls-and-paraben-free mineral-oil-free gmo-free
  no-side-effects=no-side-effect no-white-cast ph-balanced vegan-friendly keto-friendly
  diabetic-friendly travel-friendly pack-may-vary color-may-vary=colour-may-vary
  pharmaceutical-grade food-grade therapeutic-grade solutions formulated specially which while when
  more-than
  follow-up metered-dose dose disposable=dispo botle=bottel=btl
  cfc-free stage
`;

/**
 * Claims and benefits. One store's title may add some to another's, but when each has its own they
 * name two lines of one brand.
 */
export const CLAIMS = `
  health=healthy nutrition=nutritional=nutrient wellness wellbeing care daily=everyday
  drink=drinks=drink-mix=milk-drink nutrition-mix health-mix shake=shake-mix beverage energy=energising=energizing immunity=immune booster=boost=boosting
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
  acne pimple blackhead whitehead blemish pigmentation=hyperpigmentation spot dark circle mark scar pore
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
  ultra-light=ultra-lightweight oil-balance=oil-balancing=oil-absorbing=oil-reduction
  hairfall=hair-fall=hair-loss=hairloss skincare=skin-care haircare suncare antigas antiacne
  antidandruff antiwrinkle antimicrobial antiviral antiallergic analgesic antipyretic antihistamine
  expectorating emollient lubricant=lubricating medicated silicone makeup=make-up kind   nutritive powdered tangy zesty juicy yummy fizzy luscious refreshment improve increase reduce
  prevent promote maintain manage remove restore soothe soften brighten lighten whiten tighten fight
  build grow rejuvenate revitalise=revitalize replenish renew revive refine=refining regenerate
  regulate relieve strengthen unclog minimise=minimize fade exfoliate energise=energize
  visible weightless breathable velvety non-stick
  younger young ageless age-defying clearer fairer smoother
  softer firmer stronger healthier faster effect=effects result ingredient
  botanical nature corrector=correcting=correction reducer fighter
  defender guard aid helper nutrients micronutrient phytonutrient trace
  element vital vitalising injury stiffness swelling spasm cramp strain soreness discomfort migraine
  toothache bodyache phlegm mucus sneezing runny chest bronchial allergic hyperacidity ulcer
  intestinal abdominal gastric hepatic renal prostate uterine glycemic=glycaemic
  lipid obesity circulation immunomodulator longevity suntan sunburn tanning
  photo-protection sunrays rays harmful dryness oiliness roughness flaky freckle melasma
  discoloration=discolouration dehydrated concentrated filtered undiluted unadulterated unbleached
  handmade handcrafted homemade sun-dried farm bioactive bioavailability
  fermented=biofermented=bio-fermented ultra-filtered microfiltered instantized=instantised
  undenatured grass-fed athlete athletic bodybuilding=body-building exercise training
  delight burst blast twist splash gourmet lemony odourless=odorless burpless=burp-free extremely
  artificial delicate caring distilled steam-distilled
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

/** Claims that say what a medicine or a medicated cream is for, which its trade name implies. */
export const INDICATIONS = setOf(`
  antifungal antiseptic antibacterial antacid laxative decongestant disinfectant analgesic cough
  throat sore headache ache fever constipation acidity gas heartburn indigestion digestion bloating
  flatulence stomach appetite liver kidney urinary piles joint bone muscle back knee sprain burn wound
  itch rash moisturising emollient whitening lightening pigmentation dandruff infection
  rehydration remedy treatment medicated care lubricant readymade
  pain relief health nutrition drink support specialist
`);

/** An unlisted word with one of these endings is English, and so a claim and not a coined name. */
export const ENGLISH_ENDING =
  /(?:ing|ness|tion|ful|ifier|ly|ated|i[sz]ed|ment|ist|[ai]tive|[ei]ous|[ai]ble|ical|atory|less|ified|ened|i[sz]er)s?$/;

/** The word before one of these names a range. */
export const RANGE_WORDS = setOf('series range collection');

/** Short words that are never a medicine's suffix, and those that may also lead to a number. */
export const NEVER_SUFFIXES = setOf('and the for new veg usp per all box can tub pcs net buy usa');
export const LINKS = setOf('of ip bp pa no in by to');

/** Claims that most of a brand's products make, so that sharing one shows nothing. */
export const COMMONPLACES = setOf('moisturising care daily');
