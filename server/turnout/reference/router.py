from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from sqlalchemy.orm import Session

from turnout.accounts.dependencies import get_current_user
from turnout.dependencies import DatabaseSession
from turnout.errors import NotFoundError, UnauthorizedError, describe_errors
from turnout.etags import NOT_MODIFIED_RESPONSE, IfNoneMatch, create_conditional_response
from turnout.reference import service, timetables
from turnout.reference.errors import TimetableChangedError
from turnout.reference.schemas import (
    CodeList,
    ContactList,
    ErrorCodeList,
    RadioChannelList,
    ReferenceTable,
    TimetablePage,
)

MAX_PAGE_NUMBER = 1_000_000

router = APIRouter(
    prefix="/reference",
    tags=["reference"],
    dependencies=[Depends(get_current_user)],
    responses=NOT_MODIFIED_RESPONSE | describe_errors(UnauthorizedError),
)


def _create_table_response(session: Session, table: ReferenceTable, if_none_match: str | None) -> Response:
    updated_at = service.get_update_time(session, table)
    revision = (table.value, updated_at and updated_at.timestamp())
    return create_conditional_response(
        revision, if_none_match, lambda: service.get_table(session, table, updated_at).model_dump_json()
    )


@router.get(
    "/timetables", response_model=TimetablePage, responses=describe_errors(NotFoundError, TimetableChangedError)
)
def get_timetable_page(
    session: DatabaseSession,
    page: Annotated[int, Query(ge=1, le=MAX_PAGE_NUMBER)] = 1,
    publication_id: Annotated[UUID | None, Query(alias="publicationId")] = None,
    if_none_match: IfNoneMatch = None,
) -> Response:
    """Request page 1, then pages 2 to pageCount with its publicationId. A 304 for page 1 covers all pages."""
    revision = (timetables.get_publication_id(session), page, publication_id)
    return create_conditional_response(
        revision, if_none_match, lambda: timetables.get_page_json(session, page, publication_id)
    )


@router.get("/errors", response_model=ErrorCodeList)
def list_error_codes(session: DatabaseSession, if_none_match: IfNoneMatch = None) -> Response:
    return _create_table_response(session, ReferenceTable.ERRORS, if_none_match)


@router.get("/radio", response_model=RadioChannelList)
def list_radio_channels(session: DatabaseSession, if_none_match: IfNoneMatch = None) -> Response:
    return _create_table_response(session, ReferenceTable.RADIO, if_none_match)


@router.get("/contacts", response_model=ContactList)
def list_contacts(session: DatabaseSession, if_none_match: IfNoneMatch = None) -> Response:
    return _create_table_response(session, ReferenceTable.CONTACTS, if_none_match)


@router.get("/codes", response_model=CodeList)
def list_codes(session: DatabaseSession, if_none_match: IfNoneMatch = None) -> Response:
    return _create_table_response(session, ReferenceTable.CODES, if_none_match)
