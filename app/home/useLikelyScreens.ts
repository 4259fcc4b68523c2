import { CommonActions, useNavigation } from '@react-navigation/native'
import { useRef } from 'react'

import { readAhead } from '@/hooks/keptAnswers'
import { useBook } from '@/hooks/useBook'
import { useIdle } from '@/hooks/useIdle'
import { readCategoryFacts } from '@/services/entries/categories'
import { readEntryStart } from '@/services/entries/entries'
import { readSheet } from '@/services/work/attendance'
import { currentDay } from '@/store/today'

/** While Home is idle, reads what attendance and a new expense open on, and builds the Workers tab. */
export function useLikelyScreens(): void {
  const book = useBook()
  const navigation = useNavigation()
  const isPrepared = useRef(false)
  useIdle(() => {
    readAhead(book, readSheet, currentDay())
    readAhead(book, readEntryStart, { kind: 'expense' })
    readAhead(book, readCategoryFacts)
    if (isPrepared.current) return
    isPrepared.current = true
    // Only a tab is built ahead. On Android, a stack screen that was built ahead slides in from the wrong side.
    navigation.dispatch(CommonActions.preload('Workers'))
  })
}
