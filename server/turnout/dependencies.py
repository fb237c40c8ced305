"""FastAPI dependencies that every package uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from anyio import Semaphore
from anyio.lowlevel import RunVar
from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session

from turnout.config import get_settings
from turnout.database import open_read_session, open_session

_session_semaphore: RunVar[Semaphore] = RunVar("session_semaphore")


def _get_session_semaphore() -> Semaphore:
    semaphore = _session_semaphore.get(None)
    if semaphore is None:
        semaphore = Semaphore(get_settings().database_pool_size)
        _session_semaphore.set(semaphore)
    return semaphore


async def get_session(request: Request) -> AsyncIterator[Session]:
    # Requests wait for a connection on the event loop. If they waited in the thread pool, they could occupy every
    # thread while the requests that hold the connections need one to finish, which is a deadlock.
    async with _get_session_semaphore():
        if request.method == "GET":
            with open_read_session() as session:
                yield session
        else:
            async with contextmanager_in_threadpool(open_session()) as session:
                yield session


# The "function" scope commits before the response is sent, so an acknowledged write is durable.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
