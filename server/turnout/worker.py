"""The Celery application: `celery --app turnout.worker worker --beat`.

The PostgreSQL broker loses the task of a killed worker. Every task is therefore periodic and idempotent: it reads
its work from the database, and the next run completes whatever an interrupted run left.
"""

import logging
from collections.abc import Callable
from datetime import timedelta

from celery import Celery, signals
from celery.beat import PersistentScheduler, ScheduleEntry
from sqlalchemy import inspect, text
from sqlalchemy.orm import Session

from turnout.accounts.service import purge_expired_credentials
from turnout.admin.administrators import purge_expired_back_office_rows
from turnout.backups.service import purge_orphaned_files
from turnout.config import get_settings
from turnout.database import open_session
from turnout.idempotency.service import purge_idempotency_keys
from turnout.logs import configure_logging
from turnout.mail.delivery import send_pending_emails
from turnout.sharing.service import purge_shared_days
from turnout.swaps.lifecycle import expire_offers, purge_offers


class ReconnectingScheduler(PersistentScheduler):
    """Opens a connection for each message. Celery keeps one, and never replaces it after a failed reconnection."""

    def apply_async(
        self, entry: ScheduleEntry, producer: object = None, advance: bool = True, **kwargs: object
    ) -> object:
        with self.app.connection_for_write() as connection:
            return super().apply_async(entry, self.app.amqp.Producer(connection), advance, **kwargs)


def purge_consumed_messages(session: Session) -> None:
    """Delete the rows that the PostgreSQL broker keeps after delivery. Another broker has no such table."""
    if inspect(session.connection()).has_table("kombu_message"):
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


PERIODIC_TASKS: dict[Callable[[Session], object], timedelta] = {
    send_pending_emails: timedelta(seconds=5),
    purge_expired_credentials: timedelta(hours=1),
    purge_expired_back_office_rows: timedelta(hours=1),
    purge_orphaned_files: timedelta(hours=1),
    expire_offers: timedelta(minutes=1),
    purge_offers: timedelta(hours=1),
    purge_shared_days: timedelta(hours=1),
    purge_idempotency_keys: timedelta(hours=1),
    purge_consumed_messages: timedelta(minutes=10),
}


def get_broker_url() -> str:
    settings = get_settings()
    return settings.celery_broker_url or f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}"


def register_periodic_task(celery: Celery, function: Callable[[Session], object], interval: timedelta) -> None:
    """Run `function` in one transaction every `interval`."""

    @celery.task(name=function.__name__, shared=False)
    def run_task() -> None:
        with open_session() as session:
            function(session)

    # An expiry keeps a backlog from running all at once after a worker outage.
    seconds = interval.total_seconds()
    celery.add_periodic_task(seconds, run_task.s(), name=function.__name__, expires=seconds)


def create_worker() -> Celery:
    celery = Celery("turnout", broker=get_broker_url())
    celery.conf.update(
        task_ignore_result=True, broker_connection_max_retries=None, beat_scheduler=ReconnectingScheduler
    )
    for function, interval in PERIODIC_TASKS.items():
        register_periodic_task(celery, function, interval)
    return celery


@signals.setup_logging.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()
    # At INFO level these log three lines for every run of a periodic task.
    for logger_name in ("celery.beat", "celery.worker.strategy", "celery.app.trace"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)


app = create_worker()
