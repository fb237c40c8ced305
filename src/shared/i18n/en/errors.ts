/** The keys are the server's error codes. */
export const errors = {
  not_found: 'This no longer exists.',
  unauthorized: 'Sign in again to continue.',
  validation_error: 'The server did not accept this. Check what you entered.',
  cross_depot: 'You and this colleague are not in the same depot.',
  date_too_far: 'You can offer a day up to two years ahead.',
  day_already_swapped: 'Another swap has already changed this day.',
  day_unavailable: 'You have an absence or a confirmed holiday on this day.',
  invalid_recipient: 'This colleague is no longer in your depot.',
  no_shift_to_replace: 'A rest day needs no replacement.',
  offer_accepted: 'This offer has already been accepted.',
  offer_cancelled: 'This offer was cancelled.',
  offer_declined: 'This offer has already been declined.',
  offer_expired: 'This day has passed, so the offer has expired.',
  open_offer_exists: 'You already have an open offer for this day.',
  recipient_has_shift: 'You already work a shift on this day.',
};
