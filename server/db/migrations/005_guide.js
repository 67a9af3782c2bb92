export async function up(db) {
  // How many questions an install or an address has asked on a day in India. `asker` is a digest.
  await db.schema.createTable('guide_usage', (table) => {
    table.integer('day').notNullable();
    table.text('asker').notNullable();
    table.integer('used').notNullable();
    table.primary(['day', 'asker']);
  });

  // The random key of a day's digests. It is shared by all servers and deleted with that day's rows.
  await db.schema.createTable('guide_salts', (table) => {
    table.integer('day').primary();
    table.text('salt').notNullable();
  });
}

export async function down(db) {
  await db.schema.dropTable('guide_salts');
  await db.schema.dropTable('guide_usage');
}
