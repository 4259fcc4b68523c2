import type { Feedback } from './types'

export const tapFeedback: Feedback = () => undefined

export const successFeedback: Feedback = () => undefined
