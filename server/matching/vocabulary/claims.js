import { setOf } from './list.js';

/**
 * Claims and benefits. One store's title may add some to another's, but when each has its own they
 * name two lines of one brand.
 */
export const CLAIMS = `
  health=healthy nutrition=nutritional=nutrient wellness wellbeing care daily=everyday
  drink=drinks=drink-mix=milk-drink nutrition-mix health-mix shake=shake-mix beverage
  energy=energising=energizing immunity=immune booster=boost=boosting support
  relief=reliever=relieving pain ache fever headache cough throat sore congestion blocked allergy
  acidity gas antacid heartburn indigestion digestion=digestive constipation laxative bloating
  stomach gut bowel appetite liver kidney heart cardiac brain memory mind bone joint muscle knee
  back neck urinary bladder blood sugar pressure cholesterol respiratory lung nerve vision nail
  teeth dental strength stamina vigour=vigor vitality endurance recovery growth building weight loss
  gain management metabolism detox stress anxiety sleep calm relaxation mood focus fitness workout
  gym antioxidant=anti-oxidant antiseptic=anti-septic disinfectant antibacterial=anti-bacterial
  antifungal=anti-fungal germ protection=protect=protecting=protective defence=defense shield
  first-aid effective fast=fast-acting quick instant long lasting action complete
  balanced=balance=balancing essential original=regular classic standard traditional organic
  plant=plant-based based wild fresh=freshness high low rich real true good great better perfect
  ultimate superior powerful potent enriched fortified micronised=micronized monohydrate concentrate
  blend complex therapy treatment remedy system expert scientifically designed
  specialized=specialised delicious tasty easy gentle mild safe soft=softening
  smooth=smoothing=smoothening silky deep clean=cleansing=cleaning=cleanse clear=clearing=clarifying
  purifying=purity=purifier=purify refreshing=refresh soothing=calming cooling=cool
  moisturising=moisturing=moisturizing=moisturiser=moisturizer=moisture=moisturization=moisturisation=moisturize=moisturise
  hydrating=hydration=hydrate=hydrated nourishing=nourish=nourishment=nourished
  brightening=bright=brightness=brighter whitening lightening fairness=fair glow=glowing
  radiance=radiant illuminating luminous shine beauty youthful=youth
  ageing=aging=antiageing=antiaging wrinkle firming=firm lifting tightening repair=repairing
  renewal=renewing revitalising=revitalizing rejuvenating=rejuvenation replenishing restoring
  exfoliating=exfoliation polishing toning tone even complexion flawless spotless=spot-less acne
  pimple blackhead whitehead blemish pigmentation=hyperpigmentation spot dark circle mark scar pore
  removal=remover=removing pollution oil-control=oil-clear oil-free=oilfree control sun uv
  lightweight=light-weight dull dullness damage fine lines texture finish look feel touch visibly
  activated virgin=extra-virgin unfiltered unpasteurized unrefined edible source goodness herbs root
  leaf=leaves seed fruit bark whole dried elemental chelated absorption bioavailable fatty acid
  mineral multimineral=multi-mineral=multi-minerals vitamin=vit=vitamins amino rehydration
  replacement free non grade fall dandruff massage slimming decongestant supple=suppleness plump
  bouncy dewy non-drying irritation redness itch=itchy rash wound burn cut barrier elasticity
  collagen-boosting impurities dirt sebum excess dead cell patchy uneven crack=cracked chapped rough
  heal=healing hygiene odour=odor smell aroma luxury luxurious enhancer=enhance=enhancing builder
  stimulant promoter regulator optimal maximum=maximal overall general holistic nutritious wholesome
  superfood=superfoods wholefood multi-purpose=multipurpose all-in-one=all-in-1 dual tiredness
  fatigue weakness debility anaemia=anemia arthritis piles asthma thyroid cardio uti=urinary-tract
  sprain muscular backache inflammation=inflammatory infection disorder disease problem issue
  symptom level function flatulence reflux colic diarrhoea=diarrhea nausea motion period menstrual
  hormonal sexual libido fertility respiration breath=breathe sinus eyesight concentration cognitive
  alertness restful tranquil development mobility flexibility density fat burn-fat calorie=calories
  trusted doctor science scientific patented finest choice select favourite=favorite improved
  innovative unique exclusive signature readymade ready ready-to-drink refresher rich-source
  mineral-based water-based water-resistant sweat-resistant resistant proof white-cast absorbs
  quick-absorbing vitalizer=vitaliser revitalizer=revitaliser rejuvenator energizer=energiser
  restorative curative preventive hydrochloride=hcl sulphate=sulfate metabolic cardiovascular husk
  metered specialist caring reduction benefit=benefits adaptogen ultra-light=ultra-lightweight
  oil-balance=oil-balancing=oil-absorbing=oil-reduction hairfall=hair-fall=hair-loss=hairloss
  skincare=skin-care haircare suncare antigas antiacne antidandruff antiwrinkle antimicrobial
  antiviral antiallergic analgesic antipyretic antihistamine expectorating emollient
  lubricant=lubricating medicated silicone=silicon makeup=make-up kind nutritive powdered tangy zesty juicy
  yummy fizzy luscious refreshment improve increase reduce prevent promote maintain manage remove
  restore soothe soften brighten lighten whiten tighten fight build grow rejuvenate
  revitalise=revitalize replenish renew revive refine=refining regenerate regulate relieve
  strengthen unclog minimise=minimize fade exfoliate energise=energize visible weightless breathable
  velvety non-stick younger young ageless age-defying clearer fairer smoother softer firmer stronger
  healthier faster effect=effects result ingredient botanical nature corrector=correcting=correction
  reducer fighter defender guard aid helper nutrients micronutrient phytonutrient trace element
  vital vitalising injury stiffness swelling spasm cramp strain soreness discomfort migraine
  toothache bodyache phlegm mucus sneezing runny chest bronchial allergic hyperacidity
  ulcer=mouth-ulcer=mouth-ulcers intestinal abdominal gastric hepatic renal prostate uterine
  glycemic=glycaemic lipid obesity circulation immunomodulator=immuno-modulator longevity suntan sunburn tanning
  photo-protection sunrays rays harmful dryness oiliness roughness flaky freckle melasma
  discoloration=discolouration dehydrated concentrated filtered undiluted unadulterated unbleached
  handmade handcrafted homemade sun-dried farm bioactive bioavailability
  fermented=biofermented=bio-fermented ultra-filtered microfiltered instantized=instantised
  undenatured grass-fed athlete athletic bodybuilding=body-building exercise training delight fusion frost crush swirl burst
  blast twist splash gourmet lemony odourless=odorless burpless=burp-free extremely artificial
  delicate distilled steam-distilled sign stable pigmented enhanced comfort shiny frizzy clogged
  toned refreshed stressed chronic reduced increased decrease fungal highest mental osteoporosis
  sciatica dysentery vascularity bumpy rashes aromatherapy exotic indulgent flavourful deep-sea
  stretch-mark=stretch-marks irritated inflamed congested acidic hydrator conditioning multi-action
  multi-benefit tired puffiness=puffy absorbent sweat perspiration prickly-heat chafing ringworm
  eczema psoriasis dermatitis xerosis lice lactation menopause pcos=pcod leucorrhoea
  haemoglobin=hemoglobin platelet worm deworming hemorrhoid=haemorrhoid fissure gout rheumatism
  rheumatic spondylitis insomnia vertigo tension depression hca withanolide curcuminoid saponin
  fulvic bean silk cellular-energy cellular-health hematinic=haematinic sweetener=sweetner water-light zero-calorie=zero-calories
  depigmenting=depigmentation germicide antibiotic painkiller=pain-killer
  meal-replacement thermogenic dissolve=dissolves=dissolving
  korean japanese himalayan moroccan norwegian kashmiri siberian african australian brazilian peruvian
  blood-glucose glucose-meter glucose-strip=glucose-strips cold-gel-pack
`;

/** Claims that say only what the whole brand is for, so that they tell no two lines apart. */
export const PURPOSES = setOf(`
  pain relief health nutrition drink nutrition-mix health-mix original energy effective fast instant
  support acid vitamin mineral based specialist protein omega3 monohydrate unflavoured
`);

/** Claims that say what a medicine or a medicated cream is for, which its trade name implies. */
export const INDICATIONS = setOf(`
  antifungal antiseptic antibacterial antacid laxative decongestant disinfectant analgesic cough
  sore headache ache fever constipation acidity gas heartburn indigestion digestion bloating
  flatulence appetite piles sprain burn wound itch rash moisturising emollient whitening lightening
  pigmentation dandruff infection rehydration medicated lubricant readymade nutritious fungal
  antigas antimicrobial antiallergic antipyretic injury swelling stiffness spasm cramp bodyache
  toothache migraine congestion blocked phlegm eczema psoriasis lice worm deworming hemorrhoid
  fissure arthritis lactation haemoglobin anaemia ulcer hyperacidity diarrhoea nausea colic
  hematinic sweetener cellular-energy depigmenting germicide antibiotic painkiller stretch-mark
`);

/** Of those, the kinds of drug. A bare symptom may name another tablet, as in "Solvin Cough". */
export const DRUG_KINDS = setOf(`
  antifungal antiseptic antibacterial antacid laxative decongestant analgesic antigas antimicrobial
  antiallergic antipyretic deworming medicated hematinic sweetener cellular-energy
`);

/** Parts of such a claim. One alone may name a line, as in "Flexa Joint". */
export const PARTS_OF_INDICATIONS = setOf(`
  joint bone muscle back knee liver kidney stomach urinary throat chest care relief health support
  specialist treatment remedy nutrition drink pain low calorie fast instant effective
`);

/** Claims that are a line's name when a title adds just the one: "Nitraflex Burn". */
export const LINE_NAMES = setOf(`
  burn restore renew revive repair ultimate expert signature odourless organic focus calm shield guard
  renal hepatic cardiac complete oil-free matte intense ultra extra super advance
`);

/** Claims for which a brand makes a multivitamin of its own. */
export const MULTIVITAMIN_LINES = setOf('joint heart brain sleep stress vision');

/** Claims that most of a brand's products make, so that sharing one shows nothing. */
export const COMMONPLACES = setOf('moisturising care daily');
