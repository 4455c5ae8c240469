module.exports = {
  ...require('../appIdentity.json'),
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};
