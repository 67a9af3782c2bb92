import { setOf } from './list.js';

/** Ingredients, by the category that they point to. */
export const INGREDIENTS = {
  vitamins: `
    multivitamin=multivitamins=multi-vitamin=multi-vitamins=multivit=multi-vit
    vitamin-a=vit-a vitamin-c=vit-c=ascorbic-acid vitamin-e=vit-e vitamin-k=vit-k
    vitamin-d=vit-d=vitamin-d-3=vit-d-3=d-3=cholecalciferol vitamin-k2=vitamin-k-2=k-2=k-2-7=vitamin-k-2-7
    vitamin-b12=vitamin-b-12=vit-b-12=b-12=methylcobalamin=mecobalamin vitamin-b1=vitamin-b-1=thiamine
    vitamin-b2=vitamin-b-2=riboflavin vitamin-b3=vitamin-b-3=b-3=niacin vitamin-b5=vitamin-b-5=b-5
    vitamin-b6=vitamin-b-6=b-6=pyridoxine b-complex=vitamin-b-complex=vit-b-complex=bcomplex
    biotin=vitamin-b-7 folic=folic-acid=folate=vitamin-b-9 omega3=omega-3 omega369=omega-3-6-9 omega
    fish-oil=fishoil cod-liver-oil=cod-liver krill=krill-oil salmon flaxseed=flax-seed=flax=flaxseeds=flax-seeds
    primrose=evening-primrose dha epa coq10=coq-10=co-q-10=coenzyme-q-10=co-enzyme-q-10=q-10 melatonin
    glutathione=l-glutathione collagen probiotic=pro-biotic prebiotic lutein zeaxanthin astaxanthin resveratrol lycopene
    glucosamine chondroitin msm lipoic=alpha-lipoic=alpha-lipoic-acid inositol choline quercetin
    spirulina chlorella ginkgo=ginkgo-biloba=gingko ginseng=panax-ginseng milk-thistle=silymarin cranberry grape-seed=grapeseed
    theanine=l-theanine keratin lecithin enzyme fibre=fiber colostrum berberine saw-palmetto maca valerian
    carotene nac=acetyl-cysteine=n-acetyl-cysteine=n-acetyl-l-cysteine echinacea elderberry bilberry
    sesbania silica bromelain hemp algae=algal kelp chlorophyll acai rhodiola
    tryptophan tyrosine gaba htp sea-buckthorn=seabuckthorn nmn
  `,
  minerals: `
    calcium magnesium zinc=zinc-oxide iron=ferrous selenium chromium potassium iodine copper boron manganese
  `,
  protein: `
    whey protein=proteins plant-protein=vegan-protein=plant-based-protein casein pea soy=soya albumen
  `,
  fitness: `
    energy-gel=energy-gels
    gainer=weight-gainers-/-mass-gainers creatine creatine-hcl=creatine-hydrochloride bcaa=bcaa-2-:-1-:-1=branched-chain-amino-acids=branched-chain-amino-acid eaa=essential-amino-acids glutamine=l-glutamine arginine=l-arginine carnitine=l-carnitine=l-carnitine-l-tartrate=carnitine-l-tartrate citrulline=l-citrulline alanine=beta-alanine taurine=l-taurine leucine=l-leucine lysine=l-lysine hmb zma cla=conjugated-linoleic-acid
    pre-workout=preworkout post-workout intra-workout electrolyte caffeine fat-burner=burner
    nitric-oxide testosterone=testo tribulus=tribulus-terrestris=tribulus-gokshura garcinia=garcinia-cambogia green-coffee mct glucose dextrose
    maltodextrin apple-cider-vinegar=acv=apple-cider=cider-vinegar isotonic carb=carbohydrate
  `,
  ayurveda: `
    ashwagandha=ashvagandha=aswagandha=ashwagandh=ashwaganda=asvagandha=withania-somnifera=withania=indian-ginseng shilajit=shilajeet=silajit=shilajith
    chyawanprash=chyavanprash=chyawanprasha=chyavanaprasha=chyavanaprasam=chyavanaprash=chawanprash=chyawanprasham=chywanprash
    triphala=trifala=trifla=triphla amla=amalaki=aamla=awla=emblica-officinalis=indian-gooseberry=gooseberry=amlaki giloy=guduchi=giloe=tinospora-cordifolia=tinospora tulsi=tulasi=holy-basil=ocimum-sanctum neem=nim=azadirachta-indica
    brahmi=bacopa=bacopa-monnieri shatavari=satavari=shatavar=satawar=asparagus-racemosus arjuna=arjun=terminalia-arjuna haritaki=harad=harde=haritki=terminalia-chebula baheda=bibhitaki=terminalia-bellirica
    turmeric=haldi=haridra=curcuma-longa curcumin moringa=shigru=moringa-oleifera=drumstick=drum-stick karela=bitter-gourd=bitter-melon=momordica-charantia jamun methi=fenugreek gokshura=gokhru=gokshur=gokharu
    musli=moosli safed kaunch=kapikachhu=mucuna=mucuna-pruriens=kaunch-beej=kapikacchu mulethi=yashtimadhu=licorice=liquorice=glycyrrhiza-glabra manjistha=manjishtha=rubia-cordifolia
    punarnava shankhpushpi=shankhapushpi jatamansi tagara=tagar guggul=guggulu=guggal=gugglu shallaki=boswellia=boswellia-serrata
    gymnema=gymnema-sylvestre=gudmar=meshashringi vasaka=vasa trikatu sitopaladi avipattikar hingwashtak
    dashmool=dashamoola bhringraj=bhringaraj=bhringa=eclipta-alba kalonji=nigella-sativa=black-seed isabgol=psyllium=isabgul=ispaghula=sat-isabgol senna noni
    aloe=aloe-vera=aloevera wheatgrass=wheat-grass barley alfalfa garlic=lasuna ginger=sunthi=adrak
    pepper piperine=bioperine cinnamon=dalchini clove ajwain hing bael=aegle-marmelos=bilva kutki kalmegh=andrographis nirgundi ashoka lodhra
    vati=bati=gutika=gulika=vatika ras=rasa bhasma pishti kadha=kwath=kashayam=kashaya=kwatham=kada
    asava=asav=asavam arishta=arishtam=arisht ghrita=ghritam=ghrit rasayan=rasayana=rasayanam lehyam=leham
    mahanarayan chandraprabha kumkumadi gulkand gond swarna=swarn=suvarna ark pak majun
  `,
  skincare: `
    niacinamide hyaluronic salicylic glycolic lactic kojic azelaic mandelic ferulic retinol ceramide
    peptide arbutin=alpha-arbutin aha bha pha squalane bakuchiol cica=centella=centella-asiatica=gotu-kola benzoyl tranexamic urea
    glycerin=glycerine calamine charcoal clay=mud multani=multani-mitti ubtan tea-tree=teatree
    shea argan jojoba rosehip=rose-hip=rose-hips olive sandalwood=sandal=chandan lavender jasmine hibiscus chamomile
    rosemary eucalyptus lemongrass cucumber tomato carrot avocado walnut apricot rice oat=oatmeal
    seaweed pearl snail bamboo onion castor sesame mustard wheatgerm petroleum rose-water=rosewater=gulab-jal
    kaolin calendula kakadu mulberry witch-hazel willow-bark redensyl procapil panthenol allantoin
    grapefruit geranium patchouli ylang-ylang marigold shikakai reetha henna
  `,
  medicines: `
    paracetamol=acetaminophen ibuprofen aspirin diclofenac aceclofenac nimesulide naproxen mefenamic
    cetirizine levocetirizine fexofenadine loratadine montelukast phenylephrine chlorpheniramine ambroxol
    dextromethorphan guaifenesin pantoprazole omeprazole rabeprazole esomeprazole ranitidine famotidine
    domperidone ondansetron loperamide lactulose bisacodyl simethicone metformin glimepiride amlodipine
    telmisartan losartan atenolol atorvastatin rosuvastatin thyroxine amoxicillin=amoxycillin azithromycin
    cefixime ciprofloxacin ofloxacin metronidazole doxycycline albendazole fluconazole clotrimazole
    ketoconazole luliconazole terbinafine mupirocin povidone=povidone-iodine chlorhexidine minoxidil
    xylometazoline oxymetazoline nicotine ors=oral-rehydration-salts=oral-rehydration-salt saline insulin
  `,
};

/** Tastes that are a flavour wherever they stand in the title of something swallowed. */
export const FLAVOURS = `
  chocolate=choco=chocolaty=chocolatey=choclate=choc vanilla=vanila strawberry mango banana orange pineapple blueberry
  raspberry watermelon litchi=lychee guava peach cola caramel butterscotch toffee kulfi malai rabri
  thandai cookie=cookies=cookies-and-cream=cookies-n-cream=cookie-and-cream brownie fudge mocha
  cappuccino latte hazelnut bubblegum=bubble-gum mixed-fruit=mix-fruit=mixed-fruits fruit-punch
  tutti-frutti unflavoured=unflavored=flavourless=flavorless=plain malt blackcurrant=black-currant
  kaala-khatta=kala-khatta aam-panna pina-colada tiramisu cheesecake lemonade=nimbu-pani falooda
  mojito
  dark-chocolate=dark-choco=dark-chocolaty
`;

/** Tastes that may as well be an ingredient that the description praises. */
export const TASTES = `
  lemon=nimbu lime mint=pudina peppermint spearmint menthol honey coffee cafe cocoa milk almond=badam
  kesar=saffron elaichi=cardamom pista=pistachio coconut apple green-apple grape berry=berries cherry
  pomegranate=anar papaya kiwi melon citrus rose jeera imli saunf paan masala jaggery=gur
  green-tea ice-cream=icecream butter beetroot
  peanut-butter=peanutbutter almond-butter
  tropical
`;

/** Whatever stands before one of these is a flavour: "Citrus Blast", "Tropical Twist". */
export const FLAVOUR_ENDINGS = setOf('blast burst delight twist splash fusion frost crush swirl');

/** Besides Ayurvedic herbs, what a brand nearly always sells in one strength. */
export const SOLD_IN_ONE_STRENGTH = `
  flaxseed cod-liver-oil primrose spirulina chlorella milk-thistle grape-seed cranberry ginkgo ginseng
  garcinia green-coffee green-tea tribulus maca saw-palmetto apple-cider-vinegar arginine carnitine cla
  sea-buckthorn elderberry echinacea bilberry valerian berberine colostrum
`;

/** The strength that a title means when it gives none. */
export const USUAL_MILLIGRAMS = new Map([
  ['fish-oil', 1000],
  ['omega3', 1000],
  ['salmon', 1000],
  ['biotin', 10],
]);

/** Blends, whose parts a title may list without naming another product, and those parts. */
export const BLENDS = `
  multivitamin protein plant-protein whey gainer fish-oil cod-liver-oil omega3 omega369 dha epa chyawanprash
  pre-workout electrolyte probiotic enzyme zma bcaa eaa
`;

/** Kinds of product that one store names beside a product's own name and another leaves out. */
export const DESCRIPTORS = setOf(`
  multivitamin protein whey chyawanprash probiotic pre-workout post-workout electrolyte ors vati isabgol
`);

/** Those that a pharmacy may add to a bare trade name. */
export const KINDS_OF_TRADE_NAMES = setOf('multivitamin protein probiotic electrolyte');

export const PLANT_PROTEINS = setOf('plant plant-protein pea soy rice yeast');

export const OF_ANIMAL_ORIGIN = setOf('omega omega3 omega369 collagen');

/** Classical preparations, which come with and without gold or jaggery under one name. */
export const CLASSICAL = setOf('vati ras chyawanprash');
export const ENRICHMENTS = setOf('gold swarna jaggery');

/** Powders that are unflavoured unless the title says otherwise. */
export const PLAIN_BY_DEFAULT = setOf('raw concentrate creatine glutamine citrulline');

/** What no brand sells both with and without sugar. */
export const NEVER_SUGARED = setOf(`
  pre-workout bcaa eaa creatine effervescent gum sweetener stevia xylitol erythritol
`);

/** Herbs whose oil is for the hair, whether or not the title says so. */
export const HAIR_HERBS = setOf('bhringraj amla onion brahmi');

/** What a source is always rich in, so that a title may name either or both. */
export const SOURCES = {
  whey: 'protein',
  casein: 'protein',
  gainer: 'protein',
  mass: 'gainer protein',
  pea: 'plant-protein',
  soy: 'plant-protein',
  'plant-protein': 'protein',
  'fish-oil': 'omega omega3 epa dha',
  'cod-liver-oil': 'omega3 epa dha vitamin-a vitamin-d',
  krill: 'omega3 epa dha',
  salmon: 'omega3 epa dha fish-oil',
  flaxseed: 'omega3 omega369 omega',
  collagen: 'peptide',
  zma: 'zinc magnesium vitamin-b6',
  charcoal: 'bamboo',
  'apple-cider-vinegar': 'raw',
};
