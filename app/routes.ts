import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ComponentType } from 'react'

import type { TabName } from '@/components/navigation/Dock'
import type { RestoreSource } from '@/domain/backup/safetyCopies'
import type { AdjustmentKind, PaymentDirection } from '@/domain/choices'
import type { Day } from '@/domain/days'
import type { MissingCrop } from '@/domain/farms/compare'
import type { AnimalValues } from '@/domain/livestock/animalForm'
import type { NamedPeriod } from '@/domain/periods'
import type { FormValues } from '@/domain/schema/parser'
import type { WorkerPayment } from '@/domain/schema/workers'
import type { NewEntry, SavedEntry } from '@/services/entries/entries'

type TabRoutes = Record<TabName, undefined>

/** Every screen above the tabs, with what it is opened with. A form's `id` is the record to correct. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined

  EntryForm: SavedEntry | NewEntry
  EntryCategories: undefined
  DayBook: undefined

  Parties: undefined
  PartyForm: { id: string } | undefined
  PartyLedger: { partyId: string }
  PartyPaymentForm: { partyId: string; id?: string; direction?: PaymentDirection; isLoan?: true }
  PartyStatement: { partyId: string; period: NamedPeriod } | undefined

  Farm: { id: string }
  FarmForm: { id: string } | undefined
  Crop: { id: string }
  CropForm: { id: string } | { farmId: string; like?: MissingCrop }
  Compare: undefined

  Animal: { id: string }
  /** `typed` is what was already entered for a new animal as an expense. */
  AnimalForm: { id?: string; typed?: Partial<AnimalValues> } | undefined
  DepartureForm: { animalId: string; id?: string }
  LivestockResult: undefined

  WorkerForm: { id?: string; startDate?: Day } | undefined
  EarlierRateForm: { workerId: string; lastDay: Day }
  PayDay: undefined

  Ledger: { workerId: string }
  /** `typed` is what was already entered for it as an expense. */
  PaymentForm: { workerId: string; id?: string; typed?: Partial<FormValues<WorkerPayment>> }
  AdjustmentForm: { workerId: string; id?: string; kind?: AdjustmentKind; pricing?: 'daysOff' }

  Attendance: { date: Day } | undefined
  MarkForm: { workerId: string; date: Day }
  MonthSheet: undefined
  WorkCategories: undefined

  Statement: { workerId?: string; period?: NamedPeriod } | undefined
  FinancialReport: undefined
  LabourByWork: undefined
  Spreadsheets: undefined

  Settings: undefined
  Backup: undefined
  Restore: { from: RestoreSource }
  Pin: { to: 'set' | 'change' | 'remove' }
  Erase: undefined
}

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>

/** A folder's screens. Each is a function, so that a screen's code runs only when it is first opened. */
export type Screens = { [Name in keyof Routes]?: () => ComponentType<RouteProps<Name>> }

export type TabScreens = { [Name in TabName]?: () => ComponentType }

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation takes an app's routes
    interface RootParamList extends Routes {}
  }
}
