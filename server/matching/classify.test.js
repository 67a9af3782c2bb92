import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyListing } from './index.js';

test('a title alone places most products', () => {
  const titles = {
    vitamins: ['Nutrivia Vitamin C + Zinc 60 Tablets', 'Nutrivia Biotin for Skin & Hair Gummies'],
    minerals: ['Nutrivia Calcium + Vitamin D3 Tablets', "Shelcal 500 Tablet 15's"],
    protein: ['Nutrivia Whey Chocolate 1 kg', 'Nutrivia Cranberry Protein Bar'],
    fitness: ['Nutrivia Creatine 100 g', 'Nutrivia Mass Gainer 3 kg', 'Nutrivia Energy Gel'],
    ayurveda: ['Vedika Ashwagandha 60 Capsules', 'Vedika Arjunarishta 450 ml'],
    skincare: [
      'Dermia Vitamin C Face Serum',
      'Dermia Honey Lip Balm',
      'Vedika Purifying Neem Pack',
      'Zorvex Under Eye Cream 15 g',
      'Bombay Shaving Company Face Wash',
    ],
    medicines: ["Zorvex 650 Tablet 15's", 'Acme Pain Relief Gel', 'Acme Arnica Dilution 30 CH'],
  };
  for (const [categoryId, list] of Object.entries(titles)) {
    for (const title of list) {
      const isMedicine = categoryId === 'medicines';
      assert.deepEqual(classifyListing({ title }), { categoryId, isMedicine }, title);
    }
  }
});

test('the store’s category decides only where the title does not', () => {
  const hinted = (title) => classifyListing({ title, categoryHint: 'Ayurveda' }).categoryId;
  assert.equal(hinted("Zorvex Tablet 60's"), 'ayurveda');
  assert.equal(hinted('Dermia Neem Face Wash'), 'skincare');
});

test('whatever needs a prescription is a medicine, in any category', () => {
  assert.deepEqual(classifyListing({ title: 'Uprise-D3 60K Capsule', prescription: true }), {
    categoryId: 'vitamins',
    isMedicine: true,
  });
});

test('groceries, devices, make-up and habit-forming drugs are out of scope', () => {
  const titles = {
    'habit-forming': [
      'Alprax 0.25 Tablet',
      'Acme Tramadol 50 mg Capsule',
      'Zorvex Syrup (Codeine)',
      'Nexito Plus Tablet',
    ],
    grocery: ['Acme Basmati Rice 5 kg', 'Acme Honey 500 g', 'Acme Stevia Sweetener 100 Tablets'],
    device: [
      'Acme Digital Thermometer',
      'Acme Glucometer with 25 Test Strips',
      'Acme Blood Glucose Meter',
    ],
    cosmetic: ['Acme Matte Lipstick', 'Acme Onion Shampoo 200 ml'],
    household: ['Acme Floor Cleaner Liquid 1 L'],
    'seven categories': ['Acme Notebook'],
  };
  for (const [reason, list] of Object.entries(titles)) {
    for (const title of list) {
      assert.match(classifyListing({ title }).outOfScope ?? '', new RegExp(reason), title);
    }
  }
  const shelved = { title: 'Zolfresh 5 Tablet', categoryHint: 'medicine', prescription: true };
  assert.match(classifyListing(shelved).outOfScope, /habit-forming/);
});
