from uuid import UUID

from turnout.errors import ApiError
from turnout.holidays.schemas import MAX_HOLIDAY_COUNT


class HolidayConflictError(ApiError):
    status_code = 409
    code = "holiday_conflict"
    detail = "baseRevision is not the holiday's current revision"

    def __init__(self, holiday_id: UUID) -> None:
        super().__init__(f"baseRevision is not the current revision of holiday {holiday_id}")


class TooManyHolidaysError(ApiError):
    status_code = 422
    code = "too_many_holidays"
    detail = f"A user can have at most {MAX_HOLIDAY_COUNT} holidays"
