from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

from tests.collaboration.factories import LATE_SHIFT, build_offer
from tests.responses import get_error


class Worker:
    """A signed-in user. Methods that arrange or read return JSON and raise on a refusal; others return the response."""

    def __init__(self, user, client):
        self.user = user
        self.id = str(user.id)
        self.client = client
        self.token = client.headers["Authorization"].removeprefix("Bearer ")

    def get_json(self, path, **params):
        return self.client.get(path, params=params).raise_for_status().json()

    def send_write(self, method, path, body=None, key=None):
        return self.client.request(method, path, json=body, headers={"Idempotency-Key": key or str(uuid4())})

    def put_holidays(self, *upserts, deletions=(), key=None):
        return self.send_write("PUT", "/holidays", {"upserts": upserts, "deletions": deletions}, key)

    def add_holiday(self, holiday):
        self.put_holidays(holiday).raise_for_status()
        return holiday

    def post_offer(self, key=None, **fields):
        return self.send_write("POST", "/swaps", build_offer(**fields), key)

    def create_offer(self, **fields):
        return self.post_offer(**fields).raise_for_status().json()

    def accept_offer(self, offer, key=None, **fields):
        body = {"rotation": LATE_SHIFT, "lastSwapSequence": 0} | fields
        return self.send_write("POST", f"/swaps/{offer['id']}/accept", body, key)

    def decline_offer(self, offer):
        return self.send_write("POST", f"/swaps/{offer['id']}/decline")

    def cancel_offer(self, offer):
        return self.send_write("POST", f"/swaps/{offer['id']}/cancel")

    def get_offer(self, offer):
        return self.get_json(f"/swaps/{offer['id']}")

    def list_offers(self, **params):
        return self.get_json("/swaps", **params)["items"]

    def list_accepted_swaps(self, **params):
        return self.get_json("/swaps/accepted", **params)["items"]

    def set_swap_finder_consent(self, is_enabled):
        return self.client.put("/sharing/swap-finder", json={"isEnabled": is_enabled}).raise_for_status().json()

    def create_feed(self):
        return self.client.post("/sharing/calendar-feed").raise_for_status().json()["path"]

    def upload_days(self, rotations_by_date):
        days = [{"date": date, "rotation": rotation} for date, rotation in rotations_by_date.items()]
        return self.client.put("/sharing/days", json={"days": days})

    def share_days(self, rotations_by_date):
        self.set_swap_finder_consent(True)
        self.upload_days(rotations_by_date).raise_for_status()


def list_errors(responses):
    return [get_error(response) for response in responses if not response.is_success]


def run_in_parallel(functions):
    """Start all functions at once. Each request runs on its own PostgreSQL connection."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
