/** A labelled secondary action of a banner, toast, header or empty state. */
export type Action = { label: string; onPress: () => void };
