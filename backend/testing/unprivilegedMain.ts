// The psf command as an ordinary user, since root is refused nothing.
import '../server';

import Sqlite from 'better-sqlite3';

const NOBODY = 65_534;

// The code is loaded first, because that user may not be able to read the checkout.
new Sqlite(':memory:').close();
if (process.getuid?.() === 0) process.setuid?.(NOBODY);
await import('../cli/main');
