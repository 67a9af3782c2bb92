/** Brands and words that point to a category when no ingredient does. */
export const CATEGORY_WORDS = {
  vitamins: `
    vitamin vitamins becosules zincovit revital supradyn limcee celin evion neurobion centrum becadexamin
    cobadex folvite uprise calcirol depura arachitol seacod maxirich polybion nurokind methycobal
    meganeuron beplex a-to-z wellman wellwoman nutrilite swisse antioxidant eldervit sunchem tayo
  `,
  minerals: `
    shelcal calcimax ostocalcium gemcal cipcal calcimust macalvit dexorange livogen orofer autrin fefol
    tonoferon zinconia mineral multimineral ccm
  `,
  protein: `
    horlicks bournvita complan ensure pediasure protinex pentasure threptin glucerna prohance resource
    nutrition-drink health-drink nutritional-drink nutrition-powder nutritional-powder meal-replacement
    shake peptamen nutrition-bar energy-bar
    nitrotech nitro-tech isopure iso dymatize celevida
  `,
  fitness: `
    workout gym bodybuilding energy-drink energy-gel sports-drink glucon-d enerzal gatorade slimming
    weight-loss weight-management keto amino afresh reload thermo thermogenic
    mass muscleblaze muscletech optimum-nutrition bigmuscles isoleucine valine
  `,
  ayurveda: `
    ayurvedic ayurveda ayurved ayush unani siddha herbal herbs baidyanath dabur zandu patanjali divya
    hamdard kottakkal charak aimil dhootapapeshwar kapiva sri-sri vaidya vaidyas himalaya sandu unjha
    jiva axiom swadeshi vyas multani nagarjuna vaidyaratnam churna churan choornam taila tailam
    thailam prash hajmola liv-52 kudineer juice
    confido speman tentex cystone septilin rumalaya gasex pilex evecare bonnisan dr-ortho
    gripe-water ghunti lehya safi
  `,
  medicines: `
    antiseptic antacid laxative antifungal anti-fungal analgesic decongestant pain-relief pain-relieving
    cough fever eye-drop ear-drop nasal inhaler ointment lozenge dettol savlon betadine vicks volini
    moov iodex amrutanjan omnigel burnol soframycin eno digene gelusil gaviscon cremaffin electral
    itch-guard ring-guard candid strepsils saridon crocin dolo otrivin bandage band-aid sanitizer
    bandaid rub vaporub
    dusting-powder
  `,
  skincare: `
    skin face facial moisturiser moisturizer moisturising moisturizing spf acne fairness lip body-butter
    rose-water ubtan under-eye undereye
  `,
};

/** Homeopathic remedies are filed under medicines. */
export const HOMEOPATHY = `
  homeopathic homoeopathic homeopathy homoeopathy homeo homoeo dilution tincture trituration biochemic
  biocombination bio-combination globules sbl reckeweg schwabe bakson baksons adel wheezal bjain
  allen medisynth haslab
`;

/** Endings of classical Ayurvedic preparations: Ashokarishta, Kumaryasava, Khadiradi. */
export const AYURVEDIC_ENDING =
  /(?:ri[sh]{1,2}t[ah]?m?|asava?m?|adi|prash|vati|kalpa?|amrit|amrut)$/;

/** What a store's own category says, tried in order. */
export const HINTS = [
  [/homeo|homoeo/, 'medicines'],
  [/ayur|ayush|herbal/, 'ayurveda'],
  [/skin|face|body|beauty|lip care|personal|derma/, 'skincare'],
  [/medicine|fever|pain|cold|cough|first aid|symptom|stomach|treatment|drug|otc/, 'medicines'],
  [/^minerals?$/, 'minerals'],
  [/vitamin|supplement|immunity|diet/, 'vitamins'],
  [/protein|health drink|family nutrition/, 'protein'],
  [/fitness|sport/, 'fitness'],
  [/diabet/, 'medicines'],
];
