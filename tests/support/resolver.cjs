const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** These need their Node builds to reach the emulators. Auth keeps its React Native build and persistence. */
const NODE_PACKAGES = /^(firebase|@firebase|@grpc)\/(?!auth$)/;

module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    NODE_PACKAGES.test(request) ? { ...options, conditions: ['node', 'require', 'default'] } : options,
  );
