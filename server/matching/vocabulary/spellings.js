/** Short forms and spellings for search. Plurals and transliterations of ingredients are added. */
export const SEARCH_SPELLINGS = `
  vitamin=vit=vits=vitamins=vitamine multivitamin=multivit=multivitamins tablet=tab=tabs=tablets
  capsule=caps=capsules softgel=softgels gummy=gummies syrup=syp=syrups suspension=susp injection=inj
  drops=drop cream=creme=creams sachet=sachets lozenge=lozenges protein=proteins=protien
  moisturiser=moisturizer=moisturisers=moisturizers moisturising=moisturizing flavour=flavor
  unflavoured=unflavored fibre=fiber ageing=aging sulphate=sulfate colour=color glycerin=glycerine
  churna=churan=choorna=choornam=churnam=चूर्ण taila=tailam=thailam vati=bati guggul=guggulu=guggal
  ashwagandha=ashvagandha=aswagandha=ashwaganda=asvagandha=ashwagandh shilajit=shilajeet=silajit
  chyawanprash=chyavanprash=chyavanaprasha=chyavanaprasam=chawanprash=chyawanprasha=chywanprash=chavanprash
  triphala=trifala=trifla=triphla shatavari=satavari=shatawari tulsi=tulasi amla=aamla=amalaki=आंवला=आँवला
  isabgol=isabgul=ispaghula gokshura=gokhru bhringraj=bhringaraj manjistha=manjishtha
  amoxicillin=amoxycillin paracetamol=pcm=acetaminophen men=mens women=womens=woman kids=kid
  probiotic=probiotics mineral=minerals g=gm=gms=gram=grams kg=kgs l=ltr=litre=liter lb=lbs
  a=ए b=बी c=सी d=डी e=ई
`;

/** Words that shoppers type, each followed by the words that it also finds. */
export const SEARCH_SYNONYMS = `
  on=optimum mb=muscleblaze hk=healthkart healthkart=hk sunscreen=sunblock sunblock=sunscreen
  haldi=turmeric=haridra turmeric=haldi=haridra curcumin=turmeric psyllium=isabgol isabgol=psyllium
  giloy=guduchi guduchi=giloy mulethi=yashtimadhu=licorice licorice=mulethi=yashtimadhu
  methi=fenugreek fenugreek=methi shallaki=boswellia boswellia=shallaki tel=oil=taila
  ladies=women gents=men children=kids
`;

/** Words that are written both apart and together. Search takes them apart. */
export const SEARCH_COMPOUNDS = `
  face-wash body-wash hand-wash face-pack aloe-vera sugar-free pre-workout fish-oil rose-water
  tea-tree peanut-butter lip-balm
`;

/** Words that are written both apart and together. Search puts them together. */
export const SEARCH_JOINED = `
  multi-vitamin sun-screen sun-block muscle-blaze muscle-tech health-kart mama-earth my-protein
`;

/** Letters that take a number to make one word, and the numbers they take: B12, D3, K2, Q10. */
export const NUMBERED_LETTERS = `b1 b2 b3 b5 b6 b7 b9 b12 d2 d3 k1 k2 k7 q10`;

/** Abbreviations that keep their capitals when a title in capitals is tidied. */
export const ACRONYMS = `
  spf bcaa eaa ors dha epa msm zma cla hmb mct aha bha uva uvb gnc vlcc sbl xxl dsr ksm dam acv orsl
`;
