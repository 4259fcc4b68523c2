// What screens and hooks may know of the database: enough to read with a service, and to commit a service's plan.
export type { Book } from '@/db/engine/book'
export type { Receipt } from '@/db/engine/changes'
export type { Outcome, Plan } from '@/db/engine/commit'
export type { Reader } from '@/db/engine/reader'
export { findUnusable } from '@/db/engine/referenceChecks'
export { NewerDatabaseError } from '@/db/migrations/migrate'
export { WriteFailedError } from '@/db/engine/writeFailure'
