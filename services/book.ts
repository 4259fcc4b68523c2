// What screens and hooks may know of the database: enough to pass it to a service.
export type { Book } from '@/db/book'
export type { Receipt } from '@/db/changes'
export { NewerDatabaseError } from '@/db/migrate'
export type { Reader } from '@/db/reader'
