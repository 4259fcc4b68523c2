import type { Feedback } from '@/device/types'

export const tapFeedback: Feedback = () => undefined

export const successFeedback: Feedback = () => undefined
