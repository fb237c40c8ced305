from turnout.errors import ApiError


class TimetableChangedError(ApiError):
    status_code = 409
    code = "timetable_changed"
    detail = "publicationId is no longer current; restart the download at page 1"
