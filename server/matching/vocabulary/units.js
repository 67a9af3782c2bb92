import { namesOf, setOf } from './list.js';

export const MEASURE_UNITS = namesOf(`
  g=gm=gms=gram=grams=gr=grm=grms=gs=gramme=grammes kg=kgs=kilo=kilogram=kilograms
  lb=lbs=pound=pounds oz=ounce=ounces ml=mls=millilitre=milliliter=millilitres=milliliters
  l=lt=ltr=ltrs=litre=litres=liter=liters
`);

/** Pounds and ounces are rounded conversions of the weight on the pack, so they are not exact. */
export const MEASURES = {
  g: { unit: 'g', factor: 1, exact: true },
  kg: { unit: 'g', factor: 1000, exact: true },
  lb: { unit: 'g', factor: 453.592, exact: false },
  oz: { unit: 'g', factor: 28.3495, exact: false },
  floz: { unit: 'ml', factor: 29.5735, exact: false },
  ml: { unit: 'ml', factor: 1, exact: true },
  l: { unit: 'ml', factor: 1000, exact: true },
};

export const STRENGTH_UNITS = namesOf(`
  mg=mgs=milligram=milligrams mcg=ug=μg=microgram=micrograms iu=ius=au=ui billion=bn million
`);

export const MILLIGRAMS = { mg: 1, mcg: 0.001, g: 1000 };

/** Units that are also the suffixes of medicines. */
export const ALSO_SUFFIXES = setOf('g gr gs l lt lb oz kg ct pc no pk au bn k i');

/** Counted units that say nothing about the form. */
export const PIECES = setOf(`
  pc pcs piece pieces count counts ct no nos unit units pills pill pair pairs sheets pads wipes
`);

export const CONTAINERS = setOf(`
  pack packs pk packet packets strip strips bottle bottles box boxes jar jars tube tubes tin tins
  set sets combo pouch pouches carton cartons can cans tub tubs bucket container vial vials bag bags
  blister cartridge penfill pen syringe botle btl sachet bundle case wrap
`);

export const SERVINGS = setOf('serving servings serves serve scoops');

/** Words that may stand between a count and its unit: "60 easy to swallow veg capsules". */
export const COUNT_ADJECTIVES = setOf(`
  veg vegetarian veggie vegan vegetable v n soft hard gelatin gelatine liquid-filled chewable
  effervescent coated film enteric uncoated sugar-free mini easy to swallow herbal ayurvedic natural
  sublingual dispersible plant based oral single delicious tasty flavoured flavored rapid release
  timed delayed slow quick fast dissolving melt thin nano yummy liquid filled dip infusion
`);

/** A number before one of these counts something other than the pack: "12 herbs", "48 hours". */
export const BOASTS = setOf(`
  herbs herb nutrients ingredients vitamins minerals essential ayurvedic potent vital natural
  powerful active actives more hours hour hr hrs h days day weeks week minutes min mins seconds
  strains superfoods benefits signs calories calorie kcal cal sprays drops doses metered mdi md
  times step steps amino key probiotic botanicals extracts uses cups star layer layers trace other
  elements antioxidants enzymes superherbs vegetables fruits greens oils types amazing skin premium
  pure organic plant clinically rare precious unique immunity washes applications carat karat
`);

/** An inhaler's pack is its number of doses. */
export const PUFFS = setOf('md mdi metered metered-dose doses actuations');

export const SPELT_NUMBERS = new Map(
  Object.entries({ one: 1, two: 2, twin: 2, three: 3, four: 4, five: 5, six: 6, ten: 10 }),
);

export const ORDINALS = setOf('st nd rd th');

/** "30 Day Pack" says how long it lasts. */
export const PERIODS = setOf('day days week weeks month months');
export const HOURS = setOf('h hr');
export const COURSES = setOf('pack supply course plan');

export const AGE_LIMITS = setOf('after above over under below from age ages');
export const AGES = setOf('years year yrs yr y months month');

/** "25 g protein" describes a serving. */
export const PER_SERVING = setOf(`
  protein proteins bcaa bcaas eaa eaas carbs carb carbohydrates glutamine glutamic fibre fiber sugar
  fat carbohydrate dietary creatine collagen pure whey per serving scoop leucine citrulline plant
  vegan
`);
