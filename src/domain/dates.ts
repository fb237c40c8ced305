/** "YYYY-MM-DD". */
export type IsoDate = string;

/** "HH:mm", from 00:00 to 23:59. */
export type ClockTime = string;

/** Both ends are included. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };
