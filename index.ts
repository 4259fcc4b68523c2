import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'

import Root from '@/app/Root'
import { createBook } from '@/db/engine/book'
import { openPhoneDriver } from '@/db/engine/phoneDriver'
import { dayAt } from '@/domain/days'
import { readAhead } from '@/hooks/keptAnswers'
import { readHome } from '@/services/home'

const book = createBook(openPhoneDriver, () => new Date())

// The database opens and adds up Home while the first screen's code loads. `BookGate` reports a failure.
readAhead(book, readHome, null, dayAt(new Date()))
void preventAutoHideAsync()

registerRootComponent(() => createElement(Root, { book }))
