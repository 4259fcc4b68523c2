export const documents = {
  savedToFiles: 'Saved to files',
  saveToFolder: 'Save to a folder',
  saveFailed: 'The file was not saved. Check that the phone has free space, or try the Documents folder.',
}
