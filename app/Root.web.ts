// Expo installs the loader of further files.
import 'expo'

import { lazy } from 'react'

// A browser has to parse the screens' code, which a phone does not. As a second file, that happens while the database
// opens. Nothing is drawn until all of it has come, so an app that is up needs no network.
const loading = import('@/app/App')

export default lazy(async () => ({ default: (await loading).App }))
