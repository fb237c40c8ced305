from turnout.errors import ApiError
from turnout.swaps.schemas import MAX_DAYS_AHEAD


class OfferExpiredError(ApiError):
    status_code = 422
    code = "offer_expired"
    detail = "The offer's date has passed in the depot's time zone"


class DateTooFarError(ApiError):
    status_code = 422
    code = "date_too_far"
    detail = f"date must be at most {MAX_DAYS_AHEAD} days from today"


class CrossDepotError(ApiError):
    status_code = 422
    code = "cross_depot"
    detail = "The sender and the recipient must be in the same depot"


class InvalidRecipientError(ApiError):
    status_code = 422
    code = "invalid_recipient"
    detail = "recipientId must identify another active user of the same depot"


class OwnOfferError(ApiError):
    status_code = 422
    code = "own_offer"
    detail = "The sender cannot accept or decline the offer"


class DayUnavailableError(ApiError):
    status_code = 422
    code = "day_unavailable"
    detail = "The user has an absence or a confirmed holiday on the offer's date"


class NoShiftToReplaceError(ApiError):
    status_code = 422
    code = "no_shift_to_replace"
    detail = "A replacement cannot be offered for a rest day"


class RecipientHasShiftError(ApiError):
    status_code = 422
    code = "recipient_has_shift"
    detail = "A user with a timed shift on the offer's date cannot accept a replacement"


class DayAlreadySwappedError(ApiError):
    status_code = 409
    code = "day_already_swapped"
    detail = "A swap after lastSwapSequence changed the user's rotation on the offer's date"


class OpenOfferExistsError(ApiError):
    status_code = 409
    code = "open_offer_exists"
    detail = "The user already has an open offer for this date"


class OfferIdConflictError(ApiError):
    status_code = 409
    code = "offer_id_conflict"
    detail = "An offer with this id already exists"


class OfferAcceptedError(ApiError):
    status_code = 409
    code = "offer_accepted"
    detail = "The offer has already been accepted"


class OfferDeclinedError(ApiError):
    status_code = 409
    code = "offer_declined"
    detail = "The offer has been declined"


class OfferCancelledError(ApiError):
    status_code = 409
    code = "offer_cancelled"
    detail = "The offer has been cancelled"
