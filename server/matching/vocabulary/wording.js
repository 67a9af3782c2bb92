import { setOf } from './list.js';

/** Words that open the description: what follows them is no longer the name. */
export const CONNECTORS = `
  for
  with=w-/=enriched-with=infused-with=made-with=fortified-with=powered-by=blended-with=loaded-with=contains=containing
  helps=help=to-help supports promotes improves boosts reduces removes provides prevents protects
  relieves treats aids fights enhances gives cleanses nourishes hydrates moisturises=moisturizes
  brightens controls maintains strengthens increases restores soothes rejuvenates regulates purifies
  exfoliates heals made suitable useful ideal helpful rich-in good-for from by without no free-from
  worlds-no-1=indias-no-1=worlds-number-1=indias-number-1 lightens whitens clears cleans softens
  smoothens smooths repairs revives refreshes replenishes renews tightens firms unclogs fades evens
  lifts locks keeps makes builds kills eases calms combats corrects minimises=minimizes delivers
  offers includes=including has acts works lowers manages stimulates supplies targets tones
  detoxifies energises=energizes balances blocks retains revitalises=revitalizes eliminates cures
  checks
  to-reduce=to-improve=to-boost=to-support=to-promote=to-remove=to-prevent=to-control=to-increase=to-relieve=to-build=to-manage=to-treat=to-maintain
  based-on derived-from=sourced-from=extracted-from effective-in=effective-for=effective-against
  beneficial against during like used-for=used-in tackles decreases
  
`;

/** Words that say nothing about which product it is. */
export const FILLERS = `
  and the of in to an as at is it its or your you our per all each any that this than also very new
  pack packs packet bottle strip box tube container tub can bucket pump piece pcs count unit net wt
  size qty quantity approx value saver super-saver-pack super-saver family-pack value-pack buy
  online best price offer sale india indian mrp pa ip bp usp ww wv nf cfu
  flavour=flavor=flavoured=flavored=flav=flavours=flavors=fragrance=scent taste variant
  supplement=supplements=supplementation=health-supplement=health-supplements=nutritional-supplement=nutrition-supplement=wellness-supplement
  biochemic=bio-chemic=biochemics dietary nutraceutical food product formula formulation oral
  orally topical transdermal anal rectal use medicine medicinal proprietary brand veg=vegetarian=veggie=vegetable=vegan
  gelatin=gelatine=soft-gelatin=soft-gelatine=hard-gelatin liquid-filled
  coated=film-coated=enteric-coated uncoated extract=extracts standardized=standardised
  natural=naturally pure herbal ayurvedic premium
  unisex=men-and-women=women-and-men=men-women=women-men=man-and-woman=male-and-female=boys-and-girls=him-and-her=mens-and-womens
  adult=adults=kids-and-adults=adults-and-kids=adults-and-children
  day-and-night=night-and-day=all-day=a-day=per-day all-skin-types=all-skin-type skin type types
  prone certified tested clinically dermatologically dermatologist recommended proven approved
  labdoor usa quality authentic genuine imported packaging may vary multicolor multicolour
  no-added-sugar=zero-added-sugar=no-sugar=zero-sugar paraben-free=parabens=paraben
  sulphate-free=sulfate-free gluten-free=glutenfree alcohol-free chemical-free soap-free
  cruelty-free toxin-free non-gmo broad-spectrum uva uvb non-sticky non-greasy non-oily
  non-comedogenic cold-pressed=coldpressed high-absorption high-potency
  with-mother=with-the-mother=mother-vinegar=with-mother-vinegar with-pulp essential-oils anti bio
  into only up-to=upto over more most multi made-in-india series range edition transparent
  w-/-w=w-/-v=v-/-v form collection flip-top sealed single-use pair fssai gmp fda iso-certified
  who-gmp ayush-approved regd registered lab-tested third-party-tested informed-choice trustified
  halal kosher in-us in-vivo in-vitro made-in-usa made-in-uk dermatologist-tested hypoallergenic
  non-irritating non-acnegenic non-habit-forming non-addictive soy-free dairy-free lactose-free
  gelatin-free preservative-free=no-preservatives silicone-free sls-free=sls-and-paraben-free
  mineral-oil-free gmo-free no-side-effects=no-side-effect no-white-cast ph-balanced vegan-friendly
  keto-friendly diabetic-friendly travel-friendly pack-may-vary color-may-vary=colour-may-vary
  pharmaceutical-grade food-grade therapeutic-grade solutions formulated specially which while when
  more-than follow-up metered-dose dose disposable=dispo botle=bottel=btl stip=strp cfc-free stage added other
  color=colour properties technology usda rda highly deeply well dropper scoop dosage hours=hour=hrs mk-7
  carat=karat buccal who-recommended informed-choice-uk phospholipid alcohol performance-series signature-series tetra-pack=tetrapack new-improved=new-and-improved on
`;

/** Words that follow a brand's own name, in some titles and not in others. */
export const BRAND_SUFFIXES = `
  herbals naturals organics botanicals essentials ayurveda ayurved nutrition wellness lifecare
  healthcare health pharma pharmacy labs lab laboratories cosmetics skincare professional paris
  london india foods sciences science biotech nutraceuticals remedies homeopathy natural herbal co
  company pharmaceuticals lifesciences cosmeceuticals nutritions ayurvedics aushadhalaya oushadhasala pvt ltd
  limited usa australia research
`;

/** Those that some brands use for one line only. */
export const LINE_SUFFIXES = setOf('skincare professional');

/** An unlisted word with one of these endings is English, and so a claim and not a coined name. */
export const ENGLISH_ENDING =
  /(?:ing|ness|tion|ful|ifier|ly|ated|i[sz]ed|ment|ist|[ai]tive|sive|[ei]ous|[ai]ble|ical|atory|less|ified|ened|i[sz]er)s?$/;

/** The word before one of these names a range or a certificate, which stores mention or not. */
export const AFTER_CLAIMS = setOf('series range collection tested certified approved verified');

/** Short words that are never a medicine's suffix, and those that may also lead to a number. */
export const NEVER_SUFFIXES = setOf(
  'and the for new veg usp per all box can tub pcs net buy usa cfu',
);
export const LINKS = setOf('of ip bp pa no in by to');
