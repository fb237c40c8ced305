"""Schemathesis generates valid and invalid requests from openapi.json. Set EXAMPLE_COUNT for a longer pass."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)
from sqlalchemy import delete

from tests.faults.scenario import Scenario
from tests.processes import TIMEOUT_SECONDS, run_api
from turnout.accounts.models import RateLimitEvent
from turnout.openapi import OPENAPI_PATH

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "5"))

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": "EXAMPLE_COUNT" in os.environ}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@pytest.fixture(scope="module")
def base_url(database, tmp_path_factory):
    with run_api(tmp_path_factory.mktemp("uvicorn") / "output.log") as api:
        yield f"http://{api.address}"


@pytest.mark.parametrize("has_known_values", [True, False], ids=["known-values", "random-values"])
@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_generated_request_gets_a_documented_response(case, has_known_values, base_url, session, create_worker):
    session.execute(delete(RateLimitEvent))
    worker = create_worker("Ana Silva")
    if has_known_values:
        Scenario(session, worker, create_worker("Bruno Costa")).apply_known_values(case)

    case.call_and_validate(
        base_url, headers={"Authorization": f"Bearer {worker.token}"}, checks=CHECKS, timeout=TIMEOUT_SECONDS
    )
