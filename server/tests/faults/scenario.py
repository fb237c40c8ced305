"""Rows for generated requests to act on. Random ids, codes and passwords would never pass a route's first check."""

import hashlib
import json
from datetime import timedelta
from pathlib import PurePosixPath
from uuid import uuid4

from tests.backups.factories import create_metadata
from tests.collaboration.factories import LATE_SHIFT, build_holiday
from tests.importers.files import build_grid
from turnout.accounts.activation import issue_activation_codes
from turnout.accounts.password_reset import issue_reset_code
from turnout.importers.rosters import parse_roster
from turnout.schedules.publishing import publish_roster

PASSWORD = "correct horse"
ARCHIVE = b"archive"
ARCHIVE_SHA256 = hashlib.sha256(ARCHIVE).hexdigest()
# JSON Schema cannot express the rules between these fields, so generated values rarely meet them.
CONSISTENT_TIMES = {name: LATE_SHIFT[name] for name in ("startTime", "endTime", "isRestDay")}


class Scenario:
    """A signed-in worker and a colleague. A row is created only when a request has the field that names it."""

    def __init__(self, session, worker, colleague):
        self.session = session
        self.worker = worker
        self.colleague = colleague
        self.depot = worker.user.depot
        self.date = str(self.depot.get_current_date() + timedelta(7))

    def apply_known_values(self, case):
        factories = self._get_value_factories(case.path)
        for fields in (case.path_parameters, case.query, case.body):
            if isinstance(fields, dict):
                fields.update({name: factories[name]() for name in sorted(fields.keys() & factories.keys())})
        if isinstance(case.body, dict) and isinstance(case.body.get("rotation"), dict):
            case.body["rotation"] |= CONSISTENT_TIMES
        if case.path == "/sharing/days":
            self.worker.set_swap_finder_consent(True)
        if case.operation.label == "PUT /backups/{backup_id}":
            self._attach_archive(case)
        self.session.commit()

    def _get_value_factories(self, path):
        return {
            "email": lambda: f"{uuid4().hex}@example.com" if path == "/activate" else self.worker.user.email,
            "code": self._issue_activation_code if path == "/activate" else self._issue_reset_code,
            "password": lambda: PASSWORD,
            "currentPassword": lambda: PASSWORD,
            "auth_session_id": lambda: self.worker.get_json("/me/sessions")[0]["id"],
            "depot_id": lambda: str(self.depot.id),
            "depotId": lambda: str(self.depot.id),
            "schedule_id": self._publish_schedule,
            "backup_id": self._upload_backup,
            "id": lambda: str(uuid4()),
            "offerId": lambda: self._create_offer(self.worker if path.endswith("/cancel") else self.colleague),
            "recipientId": lambda: self.colleague.id,
            "date": self._share_date,
            "startDate": self._share_holiday,
            "endDate": lambda: self.date,
            "secret": lambda: PurePosixPath(self.worker.create_feed()).stem,
        }

    def _issue_activation_code(self):
        return issue_activation_codes(self.session, self.depot.id)[0]

    def _issue_reset_code(self):
        return issue_reset_code(self.session, self.worker.user)

    def _publish_schedule(self):
        roster = parse_roster(build_grid(), "roster.csv")
        return str(publish_roster(self.session, self.depot, uuid4().hex, roster).schedule_id)

    def _upload_backup(self):
        form = {"metadata": json.dumps(create_metadata(ARCHIVE_SHA256))}
        response = self.worker.client.put(f"/backups/{uuid4()}", data=form, files={"file": ARCHIVE})
        return response.raise_for_status().json()["id"]

    def _attach_archive(self, case):
        case.path_parameters["backup_id"] = str(uuid4())
        if isinstance(case.body, dict) and isinstance(case.body.get("metadata"), dict):
            case.body["file"] = ARCHIVE
            case.body["metadata"]["sha256"] = ARCHIVE_SHA256

    def _create_offer(self, sender):
        return sender.create_offer(date=self.date)["id"]

    def _share_date(self):
        self.colleague.share_days({self.date: LATE_SHIFT})
        return self.date

    def _share_holiday(self):
        self.colleague.add_holiday(build_holiday(startDate=self.date, endDate=self.date, sharedWithDepot=True))
        return self.date
