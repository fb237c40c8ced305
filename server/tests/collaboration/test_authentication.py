from uuid import uuid4

import pytest

from tests.responses import get_error


@pytest.mark.parametrize(
    "route",
    [
        "GET /colleagues",
        "GET /holidays",
        "PUT /holidays",
        "GET /depots/{id}/holidays",
        "GET /swaps",
        "POST /swaps",
        "GET /swaps/accepted",
        "GET /swaps/{id}",
        "POST /swaps/{id}/accept",
        "POST /swaps/{id}/decline",
        "POST /swaps/{id}/cancel",
        "GET /sharing",
        "PUT /sharing/swap-finder",
        "POST /sharing/calendar-feed",
        "DELETE /sharing/calendar-feed",
        "PUT /sharing/days",
        "GET /swap-candidates",
    ],
)
def test_route_requires_a_token(client, route):
    method, path = route.format(id=uuid4()).split()

    assert get_error(client.request(method, path)) == (401, "unauthorized")
