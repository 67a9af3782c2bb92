import { setOf } from './list.js';

/** Forms that are counted, and that outrank any other: "Fish Oil Capsules" are capsules. */
export const DOSE_FORMS = `
  tablet=tab=tabs=caplet=tablate=tabletten=tbs=tabets=pellet=pellets
  capsule=cap=caps=softgel=softgels=soft-gel=soft-gels=softgel-capsule=softgel-capsules=vcaps=vcap=vegicaps=vegicap=vegcaps=vegcap=veggiecaps=softules=softule=soflet=soflets=capsul=licaps
  gummy=gummies=gummy-bears=gummy-bear=gummie lozenge=pastille
  injection=inj=solution-for-injection=suspension-for-injection=powder-for-injection
  inhaler=transhaler
  rotacap=rotacaps respicap respule suppository=suppositories pessary=pessaries
  patch=patches=plaster bar diskette gum=gums=chewing-gum=chewing-gums
  oral-strip=oral-strips=oral-thin-strip=thin-strips=oral-thin-strips
`;

/** Counted, but with another form inside. */
export const PORTIONS = `sachet=satchet=sachets shot tea-bag=tea-bags=teabags=infusion-bags=dip-bags ampoule`;

/** What a product for the skin or hair does. */
export const USES = `
  cleanser=face-wash=facewash=facial-wash=face-cleanser=facial-cleanser=face-cleanse=wash=face-washes=cleansing-foam=facial-foam=face-foam=moussant
  body-wash=bodywash=shower-gel=shower-and-body-wash=bath-and-shower-gel=shower-cream
  hand-wash=handwash scrub=facescrub=exfoliator
  mask=masque=face-pack=facepack=facemask=mud-pack=clay-pack=tan-pack toner serum essence
  sunscreen=sunblock=sun-screen=sun-block=suncream=sun-protect=sun-cream
  soap=bathing-soap=bath-soap=bathing-bar=soap-bar=cleansing-bar=syndet-bar shampoo conditioner kit bleach primer
  sanitizer=sanitiser mouthwash=mouth-wash gargle toothpaste mist
`;

export const TEXTURES = `
  gel=jel cream=creme=crme=creams lotion ointment=oint balm=rub emulsion spray roll-on=rollon
  oil=tel=tail=taila=tailam=thailam=thaila powder=churna=churan=choorna=choornam=churnam=pwd
  granules=granule syrup=syp=syr suspension=susp=dry-syrup expectorant drops=drop solution=soln liquid
  tonic juice=swaras paste=mouth-paste=avaleha=avaleh=awaleha=awaleh jelly resin stick liniment dilution
  tincture=mother-tincture paint talc=dusting-powder
`;

/** Loose names, each with the textures that a store may mean by it. */
export const LOOSE_TEXTURES = {
  liquid: setOf('syrup suspension solution tonic juice drops expectorant dilution'),
  tonic: setOf('syrup paste'),
  solution: setOf('drops syrup'),
  syrup: setOf('expectorant'),
  powder: setOf('granules talc'),
};

/** Stores often leave these out, as the name implies them. */
export const IMPLIED_FORMS = setOf('tablet capsule powder granules paste liquid tonic syrup');

/** Sold by the piece, these are inside a tablet or a capsule: "Fish Oil, 60 pcs". */
export const FILLINGS = setOf('oil tonic');

/** Short spellings that say what a capsule holds. */
export const FORMS_IN_DOSES = setOf('oil gel');

export const FLUIDS = setOf(`
  lotion oil syrup suspension expectorant drops solution liquid tonic juice spray roll-on liniment
  dilution tincture cleanser body-wash hand-wash toner serum essence shampoo mist mouthwash sanitizer
`);

export const ORAL_USES = setOf('mouthwash gargle toothpaste');

/** Words that show a gel to be swallowed. */
export const SWALLOWED = setOf('antacid acidity heartburn');

export const SKIN_TEXTURES = setOf('gel cream lotion ointment balm emulsion stick talc');

/** Where it is applied. The first two are often left out; the others make another product. */
export const BROAD_SITES = `face=facial body`;
export const NARROW_SITES = `
  eye=eyes=under-eye=undereye=ophthalmic ear nasal=nose lip hand foot=feet=heel hair=scalp beard
  vaginal=intimate underarm
`;

export const REFILLS = `refill=pouch=carton=bib=bag-in-box=refil`;
export const JARS = `jar=tin=pet-jar`;

/** What an injection comes in. Each is a product of its own, at its own price. */
export const INJECTORS = `
  vial cartridge pen=pre-filled-pen=prefilled-pen syringe=pre-filled-syringe=prefilled-syringe=pfs
`;

export const INSULIN_PENS = setOf('flexpen flextouch penfill solostar kwikpen');

export const MEDICINE_FORMS = setOf(`
  tablet capsule injection inhaler rotacap respicap respule suppository syrup suspension expectorant
  drops ointment solution
`);

/** A form, and the one that a title may give in its place. */
export const ALSO_CALLED = new Map([
  ['toner', 'mist'],
  ['spray', 'mist'],
  ['serum', 'essence'],
  ['oil', 'liniment'],
]);
