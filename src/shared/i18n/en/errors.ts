/** The keys are the server's error codes. */
export const errors = {
  not_found: 'This no longer exists.',
  unauthorized: 'Sign in again to continue.',
  validation_error: 'The server did not accept this. Check what you entered.',
};
