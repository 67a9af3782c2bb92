export async function up(db) {
  // JSON that servers share, such as a store's token. No `expires_at` means it is kept.
  await db.schema.createTable('shared_values', (table) => {
    table.text('key').primary();
    table.text('value').notNullable();
    table.bigint('expires_at').index();
  });

  // JSON that servers change in turn: each store's budget and each lease's waiting line.
  await db.schema.createTable('shared_records', (table) => {
    table.text('key').primary();
    table.text('value').notNullable();
  });
}

export async function down(db) {
  await db.schema.dropTable('shared_records');
  await db.schema.dropTable('shared_values');
}
