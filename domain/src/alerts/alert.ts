export const ALERT_KINDS = ['pfz', 'high_bloom', 'warning'] as const
export type AlertKind = (typeof ALERT_KINDS)[number]

/** The phone builds the notification text in the user's language, and chooses the screen to open, from these values. */
export type AlertDetails = { kind: AlertKind; advisoryIds: string[] }
