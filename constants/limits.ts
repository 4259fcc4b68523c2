/** One crore rupees. */
export const MAX_AMOUNT_PAISE = 1_000_000_000
export const MAX_QUANTITY = 10_000_000
/** More than any gang, so that a count typed twice over is caught. */
export const MAX_HEADS = 500
export const MAX_NAME_LENGTH = 40
export const MAX_NOTE_LENGTH = 500
export const MAX_PHONE_LENGTH = 20
/** No typed number or sum is longer than this, so longer text is refused unread. */
export const MAX_NUMBER_LENGTH = 250
/** The longest text that a backup may hold in one field. */
export const MAX_STORED_TEXT_LENGTH = 10_000

export const FIRST_YEAR = 1950
export const LAST_YEAR = 2199

export const MAX_BACKUP_BYTES = 100 * 1024 * 1024
/** About 150 pages. A phone lays a whole PDF out in memory. */
export const MAX_PDF_ROWS = 5000

export const UNDO_MS = 5000
export const PAGE_SIZE = 50
/** A list of this many gets a search box. */
export const SEARCH_FROM = 13

/** Two taps this close in time and place are one double tap. */
export const DOUBLE_TAP_MS = 500
export const DOUBLE_TAP_REACH = 24
