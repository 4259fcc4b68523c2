// What screens and hooks may know of the database: enough to pass it to a service.
export type { Book } from '@/db/engine/book'
export type { Receipt } from '@/db/engine/changes'
export { NewerDatabaseError } from '@/db/migrations/migrate'
export type { Reader } from '@/db/engine/reader'
