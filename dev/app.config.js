import mobileConfig from '../mobile/app.config.js';

export default {
  ...mobileConfig,
  platforms: [...mobileConfig.platforms, 'web'],
  web: { favicon: mobileConfig.icon },
};
