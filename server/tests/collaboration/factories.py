"""JSON bodies."""

from uuid import uuid4

OFFER_DATE = "2026-03-10"


def build_rotation(**fields):
    return {
        "code": "101",
        "startTime": "06:00",
        "startPlace": "Porto",
        "endTime": "14:00",
        "endPlace": "Braga",
        "endsNextDay": False,
        "description": "",
        "restType": "headquarters",
        "isRestDay": False,
    } | fields


EARLY_SHIFT = build_rotation(description="Urban service")
LATE_SHIFT = build_rotation(code="202", startTime="14:00", endTime="22:00")
SPARE_DAY = build_rotation(code="SP", startTime=None, endTime=None, startPlace="", endPlace="")
REST_DAY = SPARE_DAY | {"code": "R", "isRestDay": True}


def build_offer(**fields):
    return {
        "id": str(uuid4()),
        "date": OFFER_DATE,
        "kind": "swap",
        "recipientId": None,
        "rotation": EARLY_SHIFT,
        "lastSwapSequence": 0,
    } | fields


def build_holiday(**fields):
    return {
        "id": str(uuid4()),
        "revision": str(uuid4()),
        "baseRevision": None,
        "startDate": "2026-03-09",
        "endDate": "2026-03-13",
        "status": "planned",
        "sharedWithDepot": False,
    } | fields


def build_holiday_edit(holiday, **fields):
    return holiday | {"baseRevision": holiday["revision"], "revision": str(uuid4())} | fields


def build_holiday_deletion(holiday):
    return {"id": holiday["id"], "baseRevision": holiday["revision"]}
