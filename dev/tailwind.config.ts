import path from 'node:path';

import config from '../tailwind.config';

export default { ...config, content: [...config.content, path.join(__dirname, 'signIn/*.tsx')] };
