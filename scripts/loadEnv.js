// Adds .env to the environment, whose own values win.
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const path = join(__dirname, '../.env');
if (existsSync(path)) process.loadEnvFile(path);
