const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always claims the right to remote push.
 * Plugins apply from last to first, so this one is listed before it.
 */
module.exports = (config) =>
	withEntitlementsPlist(config, (step) => {
		delete step.modResults['aps-environment'];
		return step;
	});
