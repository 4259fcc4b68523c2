import { newId } from '@/device/crypto'
import { plainBill } from '@/domain/entries/bills'
import { saveBill } from '@/services/entries/bills'

/** The plan that the entry form makes for one entry with nothing more to it. */
export const saveEntry = (entry, now: Date) => saveBill(plainBill(entry), { now, newId })
