import pytest
from pydantic import ValidationError

from turnout.importers.roster_cells import SPARE_DAY
from turnout.schedules.schemas import Rotation


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"startTime": "06:20"}, "both be set"),
        ({"startTime": "06:20", "endTime": "14:20", "isRestDay": True}, "must be null"),
        ({"startTime": "06:20", "endTime": "06:20"}, "endsNextDay must be true"),
        ({"startTime": "06:20", "endTime": "24:00"}, "pattern"),
    ],
)
def test_rotation_with_inconsistent_times_is_invalid(fields, expected):
    with pytest.raises(ValidationError, match=expected):
        Rotation.model_validate(SPARE_DAY.model_dump() | fields)
