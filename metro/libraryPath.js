/** A library file's path from its package's name on, with forward slashes; '' for a file of the app. */
exports.libraryPath = (file) => /.*\/node_modules\/(.*)/.exec(file.replaceAll('\\', '/'))?.[1] ?? ''
