import { setOf } from './list.js';

/**
 * Brands with several words or spellings, brands that are ordinary words, and lines that are sold
 * with and without their owner's name. An unlisted brand is read as the title's first word.
 */
export const BRANDS = `
  optimum-nutrition=optimum muscleblaze=muscle-blaze healthkart=health-kart=hk-vitals=hkvitals
  muscletech=muscle-tech myprotein=my-protein bigmuscles=big-muscles ultimate-nutrition
  universal-nutrition as-it-is=asitis=as-it-is-nutrition fast-and-up=fast-up=fastandup=fast-n-up=fastup
  gnc=gnc-herbal-plus=gnc-pro-performance dymatize isopure avvatar nakpro oziva plix=plix-the-plant-fix=plant-fix-plix kapiva wellbeing-nutrition carbamide-forte
  gat=gat-sport myfitfuel=myfitfuel-mff himalayan-organics=vlados-himalayan-organics truebasics=true-basics natures-bounty=nature-bounty
  natures-velvet=nature-velvet natures-essence=nature-essence nature-made healthvit healthaid=health-aid
  healthyhey=healthy-hey pure-nutrition zenith-nutrition the-whole-truth=whole-truth yoga-bar=yogabar
  ritebite=rite-bite true-elements be-bodywise=bodywise man-matters power-gummies seven-seas=sevenseas
  nutrilite=amway-nutrilite=nutrilite-amway herbalife swisse centrum nutrela=patanjali-nutrela musclexp=muscle-xp inlife neuherbs boldfit
  himalaya=himalaya-herbals=himalaya-wellness=himalaya-herbal=himalayas dabur zandu=emami-zandu patanjali=divya=patanjali-divya
  baidyanath=baidyanath-nagpur=baidyanath-jhansi=shree-baidyanath=baidyanath-asli-ayurved
  hamdard charak aimil dhootapapeshwar=shree-dhootapapeshwar vicco organic-india
  sri-sri-tattva=sri-sri=srisri-tattva=sri-sri-ayurveda=sri-sri-tattva-shuddhta-ka-naam kerala-ayurveda
  kottakkal=kottakkal-arya-vaidya-sala=arya-vaidya-sala=arya-vaidya-sala-kottakkal=kottakkal-ayurveda
  dr-vaidyas=dr-vaidya=dr-vaidyas-new-age-ayurveda maharishi-ayurveda planet-ayurveda basic-ayurveda
  kama-ayurveda jiva herbal-hills dr-morepen=morepen dr-ortho dr-reckeweg=reckeweg sbl
  schwabe=dr-willmar-schwabe=willmar-schwabe=dr-willmar-schwabe-india bakson=baksons dr-batras=dr-batra
  dr-sheths=dr-sheth the-derma-co=derma-co=dermaco=thedermaco the-face-shop=face-shop
  the-body-shop=body-shop the-moms-co=moms-co the-man-company the-ordinary forest-essentials
  wow=wow-skin-science=wow-life-science mamaearth=mama-earth mcaffeine=m-caffeine=mcaffeine-naked-and-raw minimalist plum
  dot-and-key=dot-key clean-and-clear=clean-clear=clean-n-clear glow-and-lovely=glow-lovely
  fair-and-lovely fair-and-handsome lacto-calamine la-shield la-roche-posay loreal=loreal-paris=l-oreal
  garnier=garnier-skin-naturals ponds=pond lakme nivea olay neutrogena cetaphil cerave aveeno sebamed
  bioderma avene=eau-thermale-avene vaseline=vaseline-intensive-care dove simple joy biotique=biotique-bio vlcc jovees
  lotus-herbals lotus-botanicals lotus-professional everyuth=everyuth-naturals aroma-magic=blossom-kochhar-aroma-magic
  st-botanica=stbotanica oriental-botanics good-vibes natural-vibes just-herbs khadi-natural
  khadi-essentials swiss-beauty faces-canada bombay-shaving-company bella-vita=bellavita re-equil=reequil
  earth-rhythm bio-oil parachute=parachute-advansed boroplus=boro-plus=emami-boroplus=emami-boro-plus=himani-boroplus boroline johnsons=johnson
  gemblue-biocare so-sweet sugar-free-gold sugar-free-natura sugar-free-green
  horlicks bournvita=bourn-vita complan boost ensure pediasure=pedia-sure protinex glucon-d=glucond
  resource saffola fittify=saffola-fittify hajmola=dabur-hajmola gulabari=dabur-gulabari
  pudin-hara=dabur-pudin-hara honitus=dabur-honitus volini moov iodex
  vicks eno digene dettol savlon amrutanjan tiger-balm itch-guard ring-guard refresh
  a-to-z tata-1-mg=tata-1mg apollo-pharmacy=apollo-life pharmeasy liveasy=liv-easy everherb netmeds
  now-foods=now natures-way natures-answer doctors-best doctors-choice life-extension
  sports-research puritans-pride garden-of-life nordic-naturals solgar blackmores nutrabay wellcore
  labrada scivation cellucor musclepharm=muscle-pharm bpi-sports=bpi rule-1=rule-one scitron
  steadfast ronnie-coleman kevin-levrone one-science protein-world origin-nutrition cosmix zingavita
  setu chicnutrix unived nutrafirst naturyz trexgenics sharrets bold-care mars-by-ghc
  upakarma krishnas=krishna vedic-roots just-jaivik merlion-naturals sandu unjha vyas axiom=axiom-jeevan-ras
  swadeshi vaidyaratnam nagarjuna dindayal deep-ayurveda rasayanam auric siddhayu
  aqualogica foxtale pilgrim deconstruct chemist-at-play conscious-chemist juicy-chemistry
  organic-harvest vaadi-herbals=vaadi oshea-herbals=oshea shahnaz-husain beardo ustraa man-arden
  innisfree cosrx laneige clinique medimix pears santoor eucerin fixderma
 
`;

/**
 * Brands that stand for one formula, each followed by the ingredients that a title may name without
 * meaning another product.
 */
export const TRADE_NAMES = `
  becosules=b-complex=vitamin-c cobadex=b-complex polybion=b-complex beplex=b-complex
  neurobion=b-complex=vitamin-b12 nurokind=vitamin-b12 methycobal=vitamin-b12 folvite=folic
  zincovit=zinc=grape-seed revital=ginseng supradyn centrum becadexamin maxirich a-to-z wellman=men wellwoman=women
  limcee=vitamin-c celin=vitamin-c evion=vitamin-e uprise=vitamin-d calcirol=vitamin-d depura=vitamin-d
  arachitol=vitamin-d seacod=cod-liver-oil=omega3 maxepa=fish-oil=omega3 zinconia=zinc
  shelcal=calcium=vitamin-d calcimax=calcium ostocalcium=calcium gemcal=calcium cipcal=calcium=vitamin-d
  dexorange=iron livogen=iron=folic orofer=iron autrin=iron tonoferon=iron
  dolo=paracetamol crocin=paracetamol calpol=paracetamol pacimol=paracetamol betadine=povidone
  electral enerzal glucon-d=glucose protinex threptin digene gelusil gaviscon eno=salt pudin-hara
  naturolax softovac cremaffin duphalac=lactulose volini moov omnigel boroline strepsils
  nicotex=nicotine orsl=electrolyte ring-guard itch-guard
  dr-ortho tiger-balm sugar-free-gold sugar-free-natura sugar-free-green
`;

/** Medicines whose lines differ only by what they are for: Crocin is not Crocin Pain Relief. */
export const NAMED_BY_PURPOSE = `
  crocin dolo calpol panadol tylenol advil nasivion otrivin sudafed mucinex robitussin
  refresh systane cofsils
  centrum revital supradyn wellman wellwoman a-to-z protinex
`;

/** Brands, each followed by the everyday words that are the names of its lines. */
export const OWN_LINES = `
  himalaya=organic dabur=organic patanjali=organic muscleblaze=energy nutrabay=pure
`;

export const BRANDS_FOR_MEN = setOf(`
  beardo ustraa man-arden mancode man-matters the-man-company bombay-shaving-company fair-and-handsome
  bold-care mars-by-ghc gillette axe
`);

/** Short names that mean the brand only as a title's first word, or beside the full name. */
export const BRAND_INITIALS = {
  on: 'optimum-nutrition',
  mb: 'muscleblaze',
  hk: 'healthkart',
  cf: 'carbamide-forte',
};

/** Companies that stores give as the brand, though the pack is sold under another name. */
export const MAKERS = `
  abbott cipla gsk glaxo glaxosmithkline pfizer sanofi novartis bayer merck lupin alkem mankind torrent
  intas zydus cadila glenmark ipca usv fdc wockhardt piramal reckitt alembic aristo macleods ajanta
  emcure eris galderma haleon hul unilever janssen boehringer astrazeneca danone nutricia meyer
  nestle cadbury emami amway
  vitabiotics brinton curatio glowderma ethicare canixa leeford hegde wallace indoco hetero biocon
  allergan alcon organon dr-reddys=dr-reddy sun-pharma micro-labs british-biologicals
`;

/** Any of these in a brand field marks it as a company's name. */
export const COMPANY_WORDS = `
  mfr mkt ltd limited pvt private llp inc corp corporation gmbh llc pharmaceuticals pharmaceutical
  laboratories industries enterprises enterprise ventures international company works
`;

/** Brand fields that name no brand. A store's own name counts only when the title has it too. */
export const NO_BRANDS = `
  generic unbranded unknown na none null other others tata-1-mg pharmeasy netmeds apollo-pharmacy
`;

export const HONORIFICS = `dr doctor sri shri shree st mr`;
