import { listOf } from './words.js';

/**
 * `topics` are what a note answers, the closest first; one matches when the question holds all of
 * its words. `products` are looked up in the catalogue. A note never gives a dose.
 */
const note = (name, { reason, text, topics, products }) => ({
  name,
  reason,
  text,
  topics: listOf(topics),
  products: products ? listOf(products) : [],
});

export const NOTES = [
  note('Iron', {
    reason: 'Helps the blood carry oxygen; low iron is one common cause of tiredness.',
    text: 'Dals, chana, leafy greens, bajra and meat give iron. Too much is harmful, so get a blood test before adding more.',
    topics: `iron, tiredness, tired, fatigue, haemoglobin, hb, anaemia, anemia, anaemic, khoon kami, thakan,
      thakaan, thakawat, weakness, weak, kamzori, kamjori, exhausted, sleepy, energy, period, ferritin, pale, hair fall, hairfall, women`,
    products: 'iron',
  }),
  note('Vitamin B12', {
    reason: 'Needed for nerves and red blood cells, and scarce in vegetarian food.',
    text: 'B12 comes from milk, curd, eggs, fish and meat, so vegetarians and vegans often get little.',
    topics: `b12, b 12, methylcobalamin, vegetarian, vegan, tiredness, tired, fatigue, thakan, thakaan, thakawat, nerve,
      tingling, energy, exhausted, weakness, kamzori, kamjori, memory, brain fog`,
    products: 'b12',
  }),
  note('Vitamin D', {
    reason: 'Helps the body absorb calcium, and supports bones, muscles and immunity.',
    text: 'Skin makes vitamin D in sunlight, and egg yolk and fortified milk add a little. It builds up in the body, so test first.',
    topics: `vitamin d, d3, sunlight, sunshine, indoor, bone, haddi, haddiyan, body ache, back pain, tiredness, tired, fatigue,
      immunity, mood, weakness, elderly, senior`,
    products: 'vitamin d3',
  }),
  note('Calcium', {
    reason: 'The main mineral in bones and teeth.',
    text: 'Milk, curd, paneer, ragi and sesame are rich in calcium.',
    topics:
      'calcium, bone, haddi, haddiyan, teeth, osteoporosis, menopause, elderly, senior, breastfeeding, women',
    products: 'calcium',
  }),
  note('Magnesium', {
    reason: 'Supports muscles and nerves; the evidence for better sleep is limited.',
    text: 'Nuts, seeds, millets and leafy greens give magnesium.',
    topics:
      'magnesium, cramp, sleep, sleeping, neend, insomnia, relax, stress, sore muscle, soreness, pms',
    products: 'magnesium',
  }),
  note('Zinc', {
    reason: 'Used by the immune system, and in healing skin.',
    text: 'Pumpkin seeds, chana, cashews and meat give zinc.',
    topics:
      'zinc, immunity, immune, wound, healing, cold, sick often, acne, pimple, hair loss, testosterone, fertility',
    products: 'zinc',
  }),
  note('Vitamin C', {
    reason: 'Supports immunity and skin, and helps the body absorb iron from plants.',
    text: 'Amla, guava, citrus fruit and capsicum are full of vitamin C.',
    topics:
      'vitamin c, immunity, immune, cold, sick often, sardi, gum, glow, glowing, skin, amla, antioxidant',
    products: 'vitamin c',
  }),
  note('Vitamin A', {
    reason: 'Needed for sight in dim light, and for healthy skin.',
    text: 'Carrots, papaya, mango and greens give vitamin A safely. Supplements of it can do harm, above all in pregnancy.',
    topics: 'eye, eyesight, vision, aankh, aankhon, lutein, vitamin a, screen time',
    products: 'lutein, cod liver oil',
  }),
  note('Vitamin E', {
    reason: 'An antioxidant that protects cells; a shortage is rare.',
    text: 'Almonds, peanuts and sunflower seeds give most people enough vitamin E.',
    topics: 'vitamin e, antioxidant, dry skin',
    products: 'vitamin e',
  }),
  note('B vitamins', {
    reason: 'Help the body turn food into energy.',
    text: 'Whole grains, dals, milk and eggs cover the B vitamins.',
    topics:
      'b complex, b vitamin, vitamin b, b6, mouth ulcer, chhale, metabolism, appetite, bhook, energy',
    products: 'b complex',
  }),
  note('Folate', {
    reason: 'Needed for new cells, and especially before and early in pregnancy.',
    text: 'Greens, dals and oranges give folate. In pregnancy, let your doctor choose every supplement.',
    topics: 'folate, folic, pregnancy, pregnant, conceive, prenatal, anaemia, anemia, haemoglobin',
    products: 'folic acid',
  }),
  note('Biotin', {
    reason: 'Used in making hair and nails, though extra helps only those who lack it.',
    text: 'Eggs, peanuts and seeds give biotin. Supplements of it can skew blood tests, so tell the lab.',
    topics: 'biotin, hair, hairfall, baal, balon, nail',
    products: 'biotin',
  }),
  note('Iodine', {
    reason: 'The thyroid needs it to make its hormones.',
    text: 'Iodised salt gives most people enough iodine, and extra can upset the thyroid.',
    topics: 'iodine, thyroid, iodised salt',
  }),
  note('Omega-3', {
    reason: 'Fats used by the heart, brain and eyes.',
    text: 'Oily fish, flaxseed, chia and walnuts give omega-3.',
    topics: `omega, omega3, fish oil, heart, dil, brain, memory, focus, concentration, dimag, cholesterol, triglyceride,
      inflammation, dry eye, joint, flaxseed`,
    products: 'fish oil',
  }),
  note('Protein', {
    reason: 'Builds and repairs muscle, and keeps you full for longer.',
    text: 'Dals, paneer, curd, soya, eggs and chicken give protein. Whey or plant powder is a handy way to fill a gap, after exercise or at any time.',
    topics: `protein, whey, muscle, gym, workout, exercise, fitness, fit, bodybuilding, body banana, recovery, weight loss, lose weight, losing weight,
      wajan kam, vajan kam, fat loss, belly fat, gain weight, wajan badhana, vegetarian, hair`,
    products: 'whey protein, plant protein',
  }),
  note('Calories for weight gain', {
    reason: 'Gaining weight takes more food than you burn, along with strength training.',
    text: 'Milk, bananas, nuts and peanut butter add calories easily. A gainer is mostly carbohydrate with some protein.',
    topics: `gain weight, gaining weight, increase weight, put on weight, gainer, underweight, skinny, bulk, bulking,
      wajan badhana, wajan badhaye, vajan badhana, weight badhana, weight badhaye, patla, dubla`,
    products: 'mass gainer, peanut butter',
  }),
  note('Creatine', {
    reason: 'Well studied for short, hard efforts such as lifting and sprinting.',
    text: 'Meat and fish hold some creatine. It does not suit children or people with kidney trouble.',
    topics:
      'creatine, strength, lifting, power, muscle gain, build muscle, sprint, bodybuilding, gym',
    products: 'creatine',
  }),
  note('Electrolytes', {
    reason: 'Replace the salts that are lost in heavy sweat.',
    text: 'Water is enough on most days; nimbu pani, chaas and coconut water add electrolytes.',
    topics: `electrolyte, hydration, dehydration, dehydrated, sweat, sweating, summer, heat, garmi, potassium, water, pani, running,
      marathon, endurance, stamina, cramp`,
    products: 'electrolyte',
  }),
  note('Fibre', {
    reason: 'Keeps the bowels regular, and helps with fullness and cholesterol.',
    text: 'Whole grains, dals, fruit, vegetables and isabgol give fibre. Add it slowly, with plenty of water.',
    topics: `fibre, fiber, constipation, constipated, kabz, kabj, pet saaf, isabgol, psyllium, digestion, weight loss, lose weight, losing weight,
      wajan kam, vajan kam, fat loss, belly fat, cholesterol, heart, gut, blood sugar, craving`,
    products: 'isabgol',
  }),
  note('Probiotics', {
    reason: 'Live bacteria that may help digestion; the effect depends on the strain.',
    text: 'Curd, chaas and kanji are everyday sources of probiotics.',
    topics:
      'probiotic, gut, digestion, bloating, bloated, gas, pachan, indigestion, after antibiotic, stomach',
    products: 'probiotic',
  }),
  note('Collagen', {
    reason: 'A protein in skin and joints; trials of supplements show small effects.',
    text: 'The body makes collagen from protein and vitamin C. Most collagen supplements come from fish or animals.',
    topics: 'collagen, wrinkle, ageing, aging, skin, joint, knee, glow, glowing, nail',
    products: 'collagen',
  }),
  note('Glucosamine', {
    reason: 'A building block of cartilage; the evidence for joint comfort is mixed.',
    text: 'Glucosamine is often made from shellfish. Regular movement and a healthy weight do more for joints.',
    topics: 'glucosamine, joint, knee, ghutne, ghutno, jodo, cartilage, stiffness',
    products: 'glucosamine',
  }),
  note('Ashwagandha', {
    reason: 'An Ayurvedic herb; small trials suggest it may ease stress and help sleep.',
    text: 'Ashwagandha does not suit pregnancy, or people with thyroid or liver trouble.',
    topics:
      'ashwagandha, stress, stressed, tension, calm, anxious, anxiety, sleep, sleeping, neend, ayurveda, ayurvedic, stamina',
    products: 'ashwagandha',
  }),
  note('Turmeric', {
    reason: 'Its curcumin is studied for joint comfort, with modest results.',
    text: 'Haldi in food is safe for most people. Strong extracts can strain the liver and clash with other things you take.',
    topics: 'turmeric, haldi, curcumin, inflammation, joint, ayurveda, ayurvedic',
    products: 'turmeric, curcumin',
  }),
  note('Multivitamins', {
    reason: 'Can fill small gaps in a limited diet, but do not replace food.',
    text: 'A varied plate of grains, dals, vegetables, fruit and dairy leaves little need for a multivitamin.',
    topics:
      'multivitamin, multi vitamin, general health, overall health, stay healthy, daily vitamin, picky eater, poor diet, kid, elderly, senior',
    products: 'multivitamin',
  }),
  note('Sunscreen', {
    reason: 'Guards skin against tanning, dark spots and early ageing.',
    text: 'Shade and a broad-spectrum sunscreen do more against sun damage than any supplement.',
    topics:
      'sunscreen, spf, tan, tanning, sunburn, pigmentation, dark spot, sun protection, wrinkle',
    products: 'sunscreen',
  }),
  note('Niacinamide', {
    reason: 'A form of vitamin B3 that, put on the skin, can reduce oiliness and marks.',
    text: 'Try a niacinamide product on a small patch first, and wash with a gentle cleanser.',
    topics: 'niacinamide, oily skin, acne, pimple, pore, blemish, dark spot, pigmentation',
    products: 'niacinamide serum',
  }),
];
