export type TokenStore = {
  /** Rejects while the keystore is locked, which is not a sign-out. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
};
