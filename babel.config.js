module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // It memoises our components and hooks, so that they need not do it by hand.
  plugins: ['babel-plugin-react-compiler'],
};
