from collections.abc import Callable
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from turnout.database import open_session

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


async def run_in_transaction(
    function: Callable[Concatenate[Session, Parameters], Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call a synchronous service function from an asynchronous handler."""

    def run_function() -> Result:
        with open_session() as session:
            return function(session, *args, **kwargs)

    return await run_in_threadpool(run_function)
