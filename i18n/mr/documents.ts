import type { documents as english } from '@/i18n/en/documents'

export const documents: typeof english = {
  savedToFiles: 'फाइल्समध्ये सेव्ह झाले',
  saveToFolder: 'फोल्डरमध्ये सेव्ह करा',
  saveFailed: 'फाइल सेव्ह झाली नाही. फोनमध्ये जागा आहे का ते पाहा, किंवा Documents फोल्डर निवडा.',
}
