module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses this syntax.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      {include: ['CREDIT_BOOK_SERVER']},
    ],
  ],
  // Jest runs CommonJS, where import() has to become require().
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
