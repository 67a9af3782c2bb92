/** Narcotic and psychotropic medicines, and others that are widely misused, by salt and by brand. */
export const HABIT_FORMING = `
  alprazolam clonazepam diazepam lorazepam nitrazepam oxazepam temazepam flurazepam midazolam clobazam
  chlordiazepoxide etizolam tofisopam zolpidem zopiclone eszopiclone zaleplon phenobarbitone
  phenobarbital codeine tramadol tapentadol morphine fentanyl buprenorphine methadone oxycodone
  pethidine pentazocine nalbuphine butorphanol dextropropoxyphene diphenoxylate ketamine
  methylphenidate modafinil armodafinil pregabalin carisoprodol opium
  alprax alzolam restyl trika anxit zolax alprocontin zolam tranax ativan larpose lopez trapex calmese
  valium calmpose placidox rivotril lonazep clonotril zapiz petril clonafit epitril lonapam clopam
  melzap clonapax clonil-plus frisium cloba lobazam clobakem librium librax equilibrium normaxin
  libotryp tryptomer-plus amixide nitrest nitravet nitrosun etizola etilaam etizest sylkam zolfresh
  zolpid stilnoct zoldem zopicon zolnite gardenal luminal mezolam fulsed nexito-plus nexito-forte
  nexito-ls rexipra-plus stalopam-plus s-citadep-plus feliz-s-plus pari-cr-plus panazep depran
  ultracet ultranise tramazac contramal domadol tramacip tramadex dolzero acuvin calpol-t urgendol
  zerodol-pt ultramol tramasure tramanil tapal tydol tapcynta vorth-tp duovolt spasmo-proxyvon
  proxyvon spasmo-plus corex-t phensedyl codistar rexcof eskuf tossex codectuss ascoril-c grilinctus-cd
  fortwin addnok buprigesic durogesic morcontin lomotil inspiral addwize concerta modalert modafil
  provake waklert armod lyrica pregabid pregaba pregalin maxgalin pregeb nervigesic neugaba prebaxe
  carisoma yogazam
`;

export const DEVICES = `
  glucometer meter monitor thermometer oximeter nebulizer nebuliser vaporizer vaporiser steamer lancet
  test-strip test-kit syringe needle stethoscope weighing scale machine device massager stretcher
  belt brace posture cushion pillow socks stocking slipper footwear insole shoe gloves goggles
  face-shield n-95 ply surgical-mask heating-pad hot-water-bag hot-water-bottle wheelchair walker
  shaker sipper dumbbell yoga-mat resistance-band skipping roller gua-sha trimmer shaver razor epilator
  dryer straightener brush toothbrush sponge loofah tweezer mirror comb diaper napkin tampon condom
  sanitary menstrual-cup organizer organiser pill-box tongue-cleaner knee-cap earbuds cotton-buds
  cotton-balls cotton-pads applicator electric rechargeable acupressure dispenser
  first-aid-kit first-aid-box tape hot-and-cold-pack ice-bag lumbar knee-support
  ankle-support
  orthopaedic orthopedic wrist-support elbow-support
  glucose-strip cold-gel-pack
`;

export const COSMETICS = `
  lipstick lip-color lip-colour lip-gloss lip-liner lip-crayon kajal kohl eyeliner eye-liner mascara
  eyeshadow eye-shadow foundation concealer compact highlighter nail-polish nail-paint nail-enamel
  setting-spray makeup-kit perfume parfum toilette cologne deodorant deo attar body-mist sindoor
  hair-color hair-colour hair-dye hair-wax hair-spray shampoo conditioner toothpaste tooth-paste
  beard-oil beard-growth shaving wax-strips hair-removal
`;

/** Household goods, which no health word redeems. */
export const HOUSEHOLD = `
  detergent floor-cleaner toilet-cleaner surface dishwash laundry mosquito repellent freshener incense
  agarbatti candle dog dogs cat cats puppy fertilizer
`;

/** Foods. They are in scope only as a dose, or beside a word that makes them a supplement. */
export const GROCERIES = `
  atta flour rice dal lentil poha rava sooji noodles pasta oats muesli granola cornflakes cereal
  biscuit cookies rusk bread cake chips namkeen snack chikki laddu ladoo candy jam ketchup sauce
  pickle chutney mayonnaise syrup-topping ghee paneer cheese curd jaggery honey tea coffee
  cashew raisins dates almonds walnuts makhana quinoa millet chia-seeds pumpkin-seeds sunflower-seeds
  seeds-mix trail-mix dry-fruits spice masala cooking-oil mustard-oil groundnut-oil sunflower-oil
  rock-salt pink-salt black-salt sharbat squash soup infant-formula follow-up-formula
  lactogen cerelac nan-pro similac aptamil dexolac
  peanut-butter almond-butter spread crackers flakes
`;

/** Groceries too, even as tablets. */
export const SWEETENERS = `
  sweetener stevia sucralose xylitol erythritol saccharin aspartame sugar-free-gold sugar-free-natura
  sugar-free-green
`;
