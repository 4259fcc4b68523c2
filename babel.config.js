// Metro finds this preset by itself. Jest's Android preset needs it named.
module.exports = { presets: ['expo/internal/babel-preset'] }
