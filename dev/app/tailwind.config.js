const appConfig = require('../../apps/mobile/tailwind.config');

module.exports = { ...appConfig, content: [...appConfig.content, `${__dirname}/panel/**/*.tsx`] };
