import type { Table } from '@/domain/schema/tables'

/** What is wrong with one row of a backup. `row` counts from 1. */
export type RowFault =
  | { cause: 'badValue' | 'danglingReference'; table: Table; row: number; field: string }
  | { cause: 'repeatedId' | 'repeatedValues'; table: Table; row: number }

/** Why a file is refused. */
export type BackupFault =
  | { cause: 'empty' | 'tooLarge' | 'unreadable' | 'notText' | 'cutShort' | 'notOurs' | 'newer' | 'badSettings' }
  | { cause: 'missingTable'; table: Table }
  | RowFault
