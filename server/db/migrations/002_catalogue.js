const LOG_TABLES = [
  'products',
  'product_merges',
  'product_members',
  'product_words',
  'barcodes',
  'decisions',
];

/** A table whose rows belong to a change, and count only once that change is published. */
const createLogTable = (db, name, addColumns) =>
  db.schema.createTable(name, (table) => {
    table.integer('change_id').notNullable();
    table.integer('position').notNullable();
    addColumns(table);
    table.primary(['change_id', 'position']);
  });

function addListingText(table) {
  table.text('title');
  table.text('brand');
  table.text('pack');
}

export async function up(db) {
  // One row. Publishers take turns on it, so revisions are committed in order.
  await db.schema.createTable('catalogue_clock', (table) => {
    table.integer('revision').notNullable();
  });
  await db('catalogue_clock').insert({ revision: 0 });

  await db.schema.createTable('catalogue_changes', (table) => {
    table.increments('id');
    table.text('state').notNullable().index();
    table.integer('revision').unique();
    table.integer('size').notNullable();
    // It moves no feed row or listing, so prices that a server has cached still hold.
    table.integer('minor').notNullable();
    table.bigint('touched_at').notNullable();
  });

  await createLogTable(db, 'products', (table) => {
    table.text('id').notNullable();
    table.text('name').notNullable();
    table.text('brand_name').notNullable();
    table.text('category_id').notNullable();
    table.text('pack_size').notNullable();
    table.integer('servings');
    table.text('image_url');
    table.integer('is_medicine').notNullable();
    table.double('amount');
    table.text('unit');
    // The listing that the product was made from. Every other listing is compared with this text.
    table.text('store_id').notNullable();
    addListingText(table);
    table.integer('apart').notNullable();
    // Worked out from the above by the matcher whose version is named.
    table.text('matcher').notNullable();
    table.text('words').notNullable();
    table.text('other_words').notNullable();
    table.text('keys').notNullable();
  });

  // A null `into_id` undoes the product's earlier merge.
  await createLogTable(db, 'product_merges', (table) => {
    table.text('product_id').notNullable();
    table.text('into_id');
  });

  // Listings that joined a product and say more than it does. They veto those that conflict.
  await createLogTable(db, 'product_members', (table) => {
    table.text('product_id').notNullable();
    table.text('store_id').notNullable();
    table.text('listing_id');
    addListingText(table);
  });

  // More search words for a product, from the titles of the listings that joined it.
  await createLogTable(db, 'product_words', (table) => {
    table.text('product_id').notNullable();
    table.text('words').notNullable();
  });

  // A code's product, or only its name. A later row overrules an earlier one.
  await createLogTable(db, 'barcodes', (table) => {
    table.text('code').notNullable();
    table.text('product_id');
    table.text('store_id');
    table.text('listing_id');
    addListingText(table);
  });

  await createLogTable(db, 'decisions', (table) => {
    table.text('store_id').notNullable();
    table.text('listing_id').notNullable();
    table.text('product_id').notNullable();
    table.integer('linked').notNullable();
    addListingText(table);
    table.bigint('decided_at').notNullable();
  });

  // Unsure matches and held prices among the stores' live answers.
  await db.schema.createTable('live_reviews', (table) => {
    table.text('store_id').notNullable();
    table.text('listing_id').notNullable();
    table.text('product_id').notNullable();
    table.text('kind').notNullable();
    table.text('reason');
    addListingText(table);
    table.text('url');
    table.integer('price');
    table.integer('mrp');
    table.bigint('seen_at').notNullable().index();
    table.primary(['store_id', 'listing_id', 'product_id']);
  });
}

export async function down(db) {
  for (const table of ['live_reviews', ...LOG_TABLES, 'catalogue_changes', 'catalogue_clock']) {
    await db.schema.dropTable(table);
  }
}
