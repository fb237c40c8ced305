from turnout.errors import ApiError


class SharingDisabledError(ApiError):
    status_code = 409
    code = "sharing_disabled"
    detail = "Days can be uploaded only while the swap finder or the calendar feed is enabled"
