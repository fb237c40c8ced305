"""The two steps of an import: preview an uploaded file, then publish the same file."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from turnout.admin.models import PendingImport
from turnout.clock import get_current_time
from turnout.depots.models import Depot
from turnout.depots.service import get_depot
from turnout.errors import NotFoundError
from turnout.importers.reference_tables import parse_reference_table
from turnout.importers.rosters import parse_roster
from turnout.importers.timetables import parse_timetable
from turnout.reference.schemas import ReferenceTable, count_timetable
from turnout.reference.service import preview_table, publish_table
from turnout.reference.timetables import preview_timetable, publish_timetable
from turnout.schedules.publishing import get_default_week_start, preview_roster, publish_roster
from turnout.schedules.schemas import Roster, WeekStart
from turnout.schemas import Schema

PREVIEW_LIFETIME = timedelta(hours=12)


class ImportKind(StrEnum):
    """The last four values are those of ReferenceTable."""

    ROSTER = "roster"
    TIMETABLE = "timetable"
    ERRORS = "errors"
    RADIO = "radio"
    CONTACTS = "contacts"
    CODES = "codes"


class RosterOptions(Schema):
    depot_id: UUID
    name: str
    valid_from: date | None
    week_starts_on: WeekStart | None


@dataclass(frozen=True)
class ImportPreview:
    pending_import: PendingImport
    template_context: dict[str, Any]


def preview_import(
    session: Session, kind: ImportKind, file_name: str, content: bytes, options: RosterOptions | None
) -> ImportPreview:
    """Store a valid file for publish_import, or raise InvalidFileError. Only a roster has `options`."""
    if options is not None:
        depot = get_depot(session, options.depot_id)
        roster = _parse_roster_upload(session, depot, file_name, content, options)
        preview = preview_roster(session, depot, options.name, roster, options.valid_from)
        context = {"changes": preview.changes, "depot": depot, "name": options.name, "roster": roster, "plan": preview}
    elif kind is ImportKind.TIMETABLE:
        trips = parse_timetable(content, file_name)
        context = {"changes": preview_timetable(session, trips), "counts": count_timetable(trips)}
    else:
        table = ReferenceTable(kind)
        context = {"changes": preview_table(session, table, parse_reference_table(table, content, file_name))}

    pending_import = PendingImport(
        kind=kind,
        file_name=file_name,
        content=content,
        options=options.model_dump(mode="json") if options else {},
        expires_at=get_current_time() + PREVIEW_LIFETIME,
    )
    session.add(pending_import)
    session.flush()
    return ImportPreview(pending_import, context)


def publish_import(session: Session, import_id: UUID) -> ImportKind:
    """Consume the pending import, so that a second click publishes nothing."""
    upload = session.scalar(delete(PendingImport).where(PendingImport.id == import_id).returning(PendingImport))
    if upload is None:
        raise NotFoundError("This preview was already published or has expired.")

    kind = ImportKind(upload.kind)
    if kind is ImportKind.ROSTER:
        options = RosterOptions.model_validate(upload.options)
        depot = get_depot(session, options.depot_id)
        roster = _parse_roster_upload(session, depot, upload.file_name, upload.content, options)
        publish_roster(session, depot, options.name, roster, options.valid_from)
    elif kind is ImportKind.TIMETABLE:
        publish_timetable(session, parse_timetable(upload.content, upload.file_name))
    else:
        table = ReferenceTable(kind)
        publish_table(session, table, parse_reference_table(table, upload.content, upload.file_name))
    return kind


def _parse_roster_upload(
    session: Session, depot: Depot, file_name: str, content: bytes, options: RosterOptions
) -> Roster:
    week_starts_on = options.week_starts_on or get_default_week_start(session, depot, options.name)
    return parse_roster(content, file_name, week_starts_on)
