import { useRef } from 'react'

import { reportFailure } from '@/hooks/reportFailure'
import { useBook } from '@/hooks/useBook'
import type { Book } from '@/services/book'
import { showToast } from '@/store/toasts'

/** Runs a picker that reads the book before it shows. A second tap meanwhile, or a failed read, resolves to null. */
export function useOpenPicker(): <Result>(picker: (book: Book) => Promise<Result>) => Promise<Result | null> {
  const book = useBook()
  const isOpen = useRef(false)
  return async (picker) => {
    if (isOpen.current) return null
    isOpen.current = true
    try {
      return await picker(book)
    } catch (error) {
      showToast({ text: reportFailure(error), bad: true })
      return null
    } finally {
      isOpen.current = false
    }
  }
}
