import { createContext, useContext } from 'react'

import type { Book } from '@/services/book'

export const BookContext = createContext<Book | null>(null)

export function useBook(): Book {
  const book = useContext(BookContext)
  if (!book) throw new Error('No book is provided')
  return book
}
