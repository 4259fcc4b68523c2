// A Babel plugin. It drops unused exports from a package's index files, and refuses any import that would miss one.
const { dirname, resolve } = require('node:path')

const { libraryPath } = require('./libraryPath')
const USED_EXPORTS = require('./usedExports')

const USED = new Map(Object.entries(USED_EXPORTS).map(([name, words]) => [name, new Set(words.trim().split(/\s+/))]))

// These also match a path as an import writes it, with no extension or no `/index`.
const INDEX_FILES = [
  /^(react-native-svg)\/src\/(?:ReactNativeSVG|elements)(?:\.ts)?$/,
  /^(.+?)\/(?:src|dist|dist\/es|lib\/module)(?:\/index(?:\.[jt]s)?)?$/,
]

// This file takes a whole package, so the plugin cannot see what it uses. tests/bundle.test.ts checks it.
const TAKES_WHOLE = {
  'react-native-reanimated': /^react-native-gesture-handler\/.*\/reanimatedWrapper\.[jt]s$/,
}

const packageOfIndex = (file) => INDEX_FILES.map((pattern) => pattern.exec(libraryPath(file))?.[1]).find(Boolean)

const isType = (node) => node.importKind === 'type' || node.exportKind === 'type'

function takenName(specifier) {
  if (specifier.type === 'ImportDefaultSpecifier') return 'default'
  if (specifier.type === 'ImportSpecifier') return specifier.imported.name
  return specifier.type === 'ExportSpecifier' ? specifier.local.name : '*'
}

function check(path, file, request, names) {
  const target = request.startsWith('.') ? resolve(dirname(file), request) : `/node_modules/${request}`
  const packageName = packageOfIndex(target) ?? request
  const missing = USED.has(packageName) && names.find((name) => !USED.get(packageName).has(name))
  if (!missing || (missing === '*' && TAKES_WHOLE[packageName]?.test(libraryPath(file)))) return
  throw path.buildCodeFrameError(
    missing === '*'
      ? `Only part of ${packageName} is bundled, so it must be imported name by name.`
      : `${missing} of ${packageName} is not bundled. Add it to metro/usedExports.js.`,
  )
}

function checkImports(program, file) {
  const imports = program.get('body').filter(({ node }) => node.source && !isType(node))
  for (const statement of imports) {
    const { source, specifiers } = statement.node
    const isAll = statement.isExportAllDeclaration()
    // One index file of a package may pass on all of another.
    if (isAll && source.value.startsWith('.') && packageOfIndex(file)) continue
    check(statement, file, source.value, isAll ? ['*'] : specifiers.filter((one) => !isType(one)).map(takenName))
  }
}

function narrow(program, used) {
  const lists = program.get('body').filter((one) => one.isExportNamedDeclaration() && !one.node.declaration)
  for (const list of lists) {
    list.node.specifiers = list.node.specifiers.filter(({ exported }) => used.has(exported.name))
    if (list.node.specifiers.length === 0) list.remove()
  }
  // With the references counted again, TypeScript's plugin removes the imports that only those lists needed.
  program.scope.crawl()
}

module.exports = () => ({
  name: 'narrow-indexes',
  visitor: {
    Program: {
      enter(program, { filename }) {
        const used = USED.get(packageOfIndex(filename))
        if (used) narrow(program, used)
      },
      // By now the imports that are only types are gone.
      exit: (program, { filename }) => checkImports(program, filename),
    },
    CallExpression(call, { filename }) {
      const { callee, arguments: args } = call.node
      const loads = callee.name === 'require' || callee.type === 'Import'
      if (loads && args[0]?.type === 'StringLiteral') check(call, filename, args[0].value, ['*'])
    },
  },
})
