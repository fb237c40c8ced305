from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from turnout.dependencies import DatabaseSession
from turnout.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Succeeds when the database answers a query."""
    session.execute(select(1))
    return HealthResponse(status="ok")
