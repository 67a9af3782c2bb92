// Jest uses this in place of the library, in every test.
module.exports = require('../src/testing/notificationSystem').expoNotifications;
