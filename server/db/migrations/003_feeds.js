export async function up(db) {
  // A feed is "staged", then "current", then "replaced". A store has at most one current feed.
  await db.schema.createTable('feeds', (table) => {
    table.increments('id');
    table.integer('change_id').notNullable();
    table.text('store_id').notNullable();
    table.text('state').notNullable();
    table.text('content').notNullable();
    table.integer('row_count').notNullable();
  });

  await db.schema.createTable('feed_rows', (table) => {
    table.integer('feed_id').notNullable();
    table.integer('position').notNullable();
    // Null when the operator has unlinked the row from the product made from it.
    table.text('product_id').index();
    table.text('listing_id').notNullable();
    table.text('title').notNullable();
    table.text('brand');
    table.text('pack');
    table.text('barcode');
    table.text('category_id').notNullable();
    table.integer('is_medicine').notNullable();
    table.integer('price').notNullable();
    table.integer('mrp');
    table.integer('fee');
    table.integer('in_stock').notNullable();
    table.text('url');
    table.text('pins');
    table.text('delivery_text');
    table.bigint('fetched_at').notNullable();
    // The operator has linked the row to its product, which vouches for its price too.
    table.integer('linked').notNullable();
    // How many words of its name differ from the product's. A store's nearest rows are its offers.
    table.integer('words_apart').notNullable();
    // JSON: the products that the row may be, as [{ productId, reason }].
    table.text('doubts');
    table.primary(['feed_id', 'position']);
  });

  // When each file's content was first imported, which is the age of its undated rows.
  await db.schema.createTable('feed_files', (table) => {
    table.text('hash').primary();
    table.bigint('first_imported_at').notNullable();
  });
}

export async function down(db) {
  for (const table of ['feed_files', 'feed_rows', 'feeds']) await db.schema.dropTable(table);
}
