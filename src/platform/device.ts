export type Device = {
  /** Can change between installations, so nothing is bound to it. */
  getId(): Promise<string>;
  /** Model name, e.g. "Pixel 8". */
  getName(): string;
  /** Marketing version, e.g. "1.0.0". */
  getAppVersion(): string;
  /** IANA name, e.g. "Europe/Lisbon". */
  getTimeZone(): string;
  /** BCP 47 tags in order of preference, e.g. ["pt-PT", "en-GB"]. */
  getLanguageTags(): string[];
};
