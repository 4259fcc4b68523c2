import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'

import { App } from '@/app/App'
import { createBook } from '@/db/book'
import { openPhoneDriver } from '@/db/phoneDriver'

const book = createBook(openPhoneDriver, () => new Date())

// The database opens while the first screen's code loads. `BookGate` reports a failure.
book.open().catch(() => undefined)
void preventAutoHideAsync()

registerRootComponent(() => createElement(App, { book }))
