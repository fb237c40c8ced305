from turnout.errors import ApiError


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"
    detail = "Invalid code"


class CodeAlreadyUsedError(ApiError):
    status_code = 409
    code = "code_already_used"
    detail = "code already used"


class EmailAlreadyUsedError(ApiError):
    status_code = 409
    code = "email_already_used"
    detail = "An account with this e-mail address already exists"


class InvalidCredentialsError(ApiError):
    # Not 401, which tells the app that its token has stopped working.
    status_code = 400
    code = "invalid_credentials"
    detail = "Incorrect e-mail address or password"


class IncorrectPasswordError(ApiError):
    status_code = 400
    code = "incorrect_password"
    detail = "Incorrect password"


class AccountDeactivatedError(ApiError):
    status_code = 403
    code = "account_deactivated"
    detail = "This account has been deactivated"


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"
    detail = "Too many attempts. Try again after the number of seconds in the Retry-After header"
