export async function up(db) {
  // What a store said of a PIN: whether it delivers there, and the area whose prices apply.
  await db.schema.createTable('store_areas', (table) => {
    table.text('pin').notNullable();
    table.text('store_id').notNullable();
    table.text('area');
    table.bigint('checked_at').notNullable();
    table.primary(['pin', 'store_id']);
  });

  // A store's last answer about a product in an area: "country", "city:Pune" or "pin:411001".
  await db.schema.createTable('live_answers', (table) => {
    table.text('product_id').notNullable();
    table.text('area').notNullable();
    table.text('store_id').notNullable();
    table.text('status').notNullable();
    table.text('listing_id');
    table.text('ref');
    table.text('title');
    table.text('brand');
    table.text('pack');
    table.text('url');
    table.integer('price');
    table.integer('mrp');
    table.integer('fee');
    table.integer('in_stock');
    table.text('delivery');
    table.bigint('fetched_at').notNullable();
    table.bigint('written_at').notNullable();
    table.bigint('expires_at').notNullable().index();
    table.primary(['product_id', 'area', 'store_id']);
    table.index(['area', 'written_at']);
  });

  // The store's own reference for a product, which saves a search the next time.
  await db.schema.createTable('listing_refs', (table) => {
    table.text('product_id').notNullable();
    table.text('store_id').notNullable();
    table.text('ref').notNullable();
    table.bigint('found_at').notNullable();
    table.primary(['product_id', 'store_id']);
  });

  await db.schema.createTable('outbound_events', (table) => {
    table.text('id').primary();
    table.text('product_id').notNullable();
    table.text('store_id').notNullable();
    table.text('pin').notNullable();
    table.text('install_id');
    table.bigint('clicked_at').notNullable();
    table.bigint('received_at').notNullable().index();
  });
}

export async function down(db) {
  for (const table of ['outbound_events', 'listing_refs', 'live_answers', 'store_areas']) {
    await db.schema.dropTable(table);
  }
}
