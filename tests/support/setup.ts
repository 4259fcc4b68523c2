import fc from 'fast-check'

import './phone/install'

fc.configureGlobal({ seed: 20250710 })
