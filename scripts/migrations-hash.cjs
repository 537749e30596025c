const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

// Babel inlines the .sql files where Metro's and Jest's caches can't see them. With this hash in
// their cache keys, a changed migration is never served stale.
const folder = path.join(__dirname, '../drizzle');
const migrations = readdirSync(folder)
	.filter((file) => file.endsWith('.sql'))
	.map((file) => readFileSync(path.join(folder, file)));

module.exports = createHash('sha256').update(Buffer.concat(migrations)).digest('hex');
