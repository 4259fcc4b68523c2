import type { documents as english } from '@/i18n/en/documents'

export const documents: typeof english = {
  savedToFiles: 'फ़ाइलों में सेव हो गया',
  saveToFolder: 'फ़ोल्डर में सेव करें',
  saveFailed: 'फ़ाइल सेव नहीं हुई। देखें कि फ़ोन में जगह है, या Documents फ़ोल्डर चुनें।',
}
