import { amountText } from '@/domain/money'
import { gangTerms, type Gang } from '@/domain/schema/gangs'
import { recordParser, type FormValues } from '@/domain/schema/parser'

export type GangValues = FormValues<Gang>

export function gangValues({ menRatePaise, commissionPaise, commissionPer, farePaise }: Gang): GangValues {
  return {
    menRatePaise: amountText(menRatePaise),
    commissionPaise: amountText(commissionPaise),
    commissionPer,
    farePaise: amountText(farePaise),
  }
}

export const parseGang = recordParser<Gang>(gangTerms)
