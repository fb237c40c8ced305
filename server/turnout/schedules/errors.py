from turnout.errors import ApiError


class InvalidPublicationError(ApiError):
    status_code = 422
    code = "invalid_publication"
    detail = "The roster cannot be published"
