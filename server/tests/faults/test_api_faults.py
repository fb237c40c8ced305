"""Each fault hits an acceptance after it has closed the offer and before it has recorded the two swaps."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import timedelta

import httpx
import pytest

from tests.collaboration.workers import Worker
from tests.faults.postgresql import block_writes, terminate_connections, wait_for_blocked_write
from tests.processes import TIMEOUT_SECONDS, kill_process, run_api
from tests.responses import get_error

IDEMPOTENCY_KEY = "acceptance"


@pytest.fixture
def offer(sender, depot):
    return sender.create_offer(date=str(depot.get_current_date() + timedelta(7)))


@pytest.fixture
def start_api(recipient, tmp_path):
    """Start an API process, and return it with a `recipient` whose requests go to it."""
    with ExitStack() as stack:

        def start():
            api = stack.enter_context(run_api(tmp_path / "api.log"))
            client = httpx.Client(
                base_url=f"http://{api.address}",
                headers=recipient.client.headers,
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
            )
            return api.process, Worker(recipient.user, stack.enter_context(client))

        yield start


def interrupt_acceptance(recipient, offer, inject_fault):
    """Return the future of the interrupted request."""
    with ThreadPoolExecutor(1) as executor, block_writes("accepted_swaps"):
        request = executor.submit(recipient.accept_offer, offer, IDEMPOTENCY_KEY)
        wait_for_blocked_write()
        inject_fault()
        return request


def count_accepted_swaps(*workers):
    return [len(worker.list_accepted_swaps()) for worker in workers]


def test_write_that_loses_its_connection_is_refused_as_retryable(recipient, offer):
    request = interrupt_acceptance(recipient, offer, terminate_connections)

    assert get_error(request.result()) == (503, "database_unavailable")


def test_write_that_loses_its_connection_changes_nothing(sender, recipient, offer):
    interrupt_acceptance(recipient, offer, terminate_connections)

    assert sender.get_offer(offer) == offer


def test_retry_after_a_lost_connection_is_applied_once(sender, recipient, offer):
    interrupt_acceptance(recipient, offer, terminate_connections)

    recipient.accept_offer(offer, IDEMPOTENCY_KEY).raise_for_status()

    assert count_accepted_swaps(sender, recipient) == [1, 1]


def test_retry_after_a_killed_process_is_applied_once(sender, offer, start_api):
    process, recipient = start_api()
    interrupt_acceptance(recipient, offer, lambda: kill_process(process))
    _, recipient = start_api()

    recipient.accept_offer(offer, IDEMPOTENCY_KEY).raise_for_status()

    assert count_accepted_swaps(sender, recipient) == [1, 1]


def test_acknowledged_write_survives_a_killed_process(sender, recipient, offer, start_api):
    process, remote_recipient = start_api()
    remote_recipient.accept_offer(offer).raise_for_status()

    kill_process(process)

    assert count_accepted_swaps(sender, recipient) == [1, 1]


def test_replay_to_a_restarted_process_is_not_applied_again(sender, recipient, offer, start_api):
    recipient.accept_offer(offer, IDEMPOTENCY_KEY).raise_for_status()
    _, remote_recipient = start_api()

    remote_recipient.accept_offer(offer, IDEMPOTENCY_KEY).raise_for_status()

    assert count_accepted_swaps(sender, recipient) == [1, 1]


def test_request_succeeds_after_idle_connections_are_dropped(user_client):
    user_client.get("/health")

    terminate_connections()

    assert user_client.get("/health").status_code == 200
