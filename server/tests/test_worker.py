import importlib

import pytest
from sqlalchemy import inspect, text


@pytest.fixture
def worker(session):
    if inspect(session.connection()).has_table("kombu_message"):
        session.execute(text("DELETE FROM kombu_message"))
    session.commit()
    # The module reads the settings on import, so it is imported once the `database` fixture has set them.
    return importlib.import_module("turnout.worker")


def test_every_scheduled_task_runs(worker):
    worker.app.finalize(auto=True)

    states = {name: worker.app.tasks[name].apply().state for name in worker.app.conf.beat_schedule}

    assert states == {function.__name__: "SUCCESS" for function in worker.PERIODIC_TASKS}


def test_purge_keeps_only_undelivered_broker_messages(worker, session):
    with worker.app.connection_for_write() as connection, connection.SimpleQueue("purge") as queue:
        queue.put("delivered")
        queue.put("undelivered")
        queue.get_nowait().ack()

    worker.purge_consumed_messages(session)

    assert session.scalars(text("SELECT visible FROM kombu_message")).all() == [True]


def test_scheduler_sends_a_task_after_its_own_channel_has_closed(worker, tmp_path):
    scheduler = worker.app.conf.beat_scheduler(worker.app, schedule_filename=str(tmp_path / "schedule"))
    scheduler.producer.channel.close()

    scheduler.apply_entry(scheduler.schedule["expire_offers"], scheduler.producer)

    assert worker.app.control.purge() == 1
