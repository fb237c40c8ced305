export const SWAP_REQUEST_KINDS = ['offer-swap', 'accept-swap', 'decline-swap', 'cancel-swap'] as const;

/** The writes that wait in the queue while the phone is offline. */
export const REQUEST_KINDS = [...SWAP_REQUEST_KINDS, 'save-holidays'] as const;

export type RequestKind = (typeof REQUEST_KINDS)[number];
