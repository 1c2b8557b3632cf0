// The React Native CLI as a child process that ends with its parent, even when the parent is killed.
process.on('disconnect', () => process.exit());

require('@react-native-community/cli').run();
