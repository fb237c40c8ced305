"""Stops a transaction at a known statement, and drops connections. Only the test's own database is affected."""

from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, text

from tests.processes import TIMEOUT_SECONDS, wait_until
from turnout.config import get_settings

CONTROL_APPLICATION_NAME = "turnout-fault-injection"
OTHER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND backend_type = 'client backend' "
    f"AND application_name <> '{CONTROL_APPLICATION_NAME}'"
)


def open_control_connection():
    connect_args = {"application_name": CONTROL_APPLICATION_NAME}
    return create_engine(get_settings().sqlalchemy_url, poolclass=NullPool, connect_args=connect_args).connect()


def query_scalar(query):
    with open_control_connection() as connection:
        return connection.scalar(text(query))


@contextmanager
def block_writes(table_name):
    with open_control_connection() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        yield


def wait_for_blocked_write():
    wait_until(lambda: query_scalar(f"SELECT count(*) {OTHER_CONNECTIONS} AND wait_event = 'relation'"))


def terminate_connections():
    query_scalar(f"SELECT count(pg_terminate_backend(pid, {TIMEOUT_SECONDS * 1000})) {OTHER_CONNECTIONS}")
