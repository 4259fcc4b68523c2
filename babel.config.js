module.exports = (api) => ({
  presets: ['expo/internal/babel-preset'],
  // Jest's mocks need the whole packages.
  plugins: api.env('test') ? [] : ['./metro/narrowIndexes'],
})
