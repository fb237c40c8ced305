"""The fields of each form. Rules that the CLI or the importers also apply are in the Pydantic schemas."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session
from starlette.datastructures import FormData
from wtforms import (
    DateField,
    EmailField,
    FileField,
    Form,
    IntegerField,
    MultipleFileField,
    PasswordField,
    SelectField,
    StringField,
    TelField,
    TextAreaField,
)
from wtforms.validators import EqualTo, InputRequired, Length, NumberRange, Optional, Regexp

from turnout.admin.administrators import MIN_PASSWORD_LENGTH
from turnout.admin.code_batches import MAX_BATCH_SIZE
from turnout.depots.schemas import GB_SUBDIVISIONS_TEXT, list_time_zones
from turnout.depots.service import list_depots
from turnout.reference.schemas import CodeKind
from turnout.schedules.schemas import WeekStart

TABLE_FILE_TYPES = ".csv,.tsv,.txt,.xlsx"

REQUIRED = [InputRequired("Fill in this field.")]
WITHOUT_NUL = Regexp(r"[^\x00]*\Z")


def normalize_text(text: str | None) -> str:
    """Trim `text` and replace the CRLF line breaks that browsers send."""
    return "\n".join((text or "").strip().splitlines())


def create_text_field(label: str, description: str = "", *, is_required: bool = True) -> StringField:
    return StringField(label, REQUIRED if is_required else [], filters=[normalize_text], description=description)


def create_depot_field(choices: Iterable[tuple[str, str]] = ()) -> SelectField:
    return SelectField(
        "Depot", REQUIRED, coerce=lambda value: UUID(str(value)) if value else None, choices=list(choices)
    )


def create_new_password_field(label: str) -> PasswordField:
    return PasswordField(
        label,
        [*REQUIRED, Length(MIN_PASSWORD_LENGTH, 256), WITHOUT_NUL],
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
        render_kw={"autocomplete": "new-password"},
    )


def list_depot_choices(session: Session) -> list[tuple[str, str]]:
    """Among several depots none is preselected, so that nothing is published to the first one by accident."""
    choices = [(str(depot.id), depot.name) for depot in list_depots(session)]
    return [("", "Choose…"), *choices] if len(choices) > 1 else choices


class BackOfficeForm(Form):
    class Meta:
        def wrap_formdata(self, _form: Form, formdata: FormData | None) -> FormData | None:
            """Drop a file that is sent for a text field, on which WTForms would fail."""
            if formdata is None:
                return None
            return FormData(
                [(name, value) for name, value in formdata.multi_items() if name == "file" or isinstance(value, str)]
            )


class SignInForm(BackOfficeForm):
    email = EmailField("E-mail", [*REQUIRED, Length(max=320), WITHOUT_NUL], filters=[normalize_text])
    password = PasswordField("Password", [*REQUIRED, Length(max=256), WITHOUT_NUL])


class AdministratorForm(BackOfficeForm):
    email = EmailField("E-mail", REQUIRED, filters=[normalize_text], render_kw={"autocomplete": "off"})
    password = create_new_password_field("Password")


class ChangePasswordForm(BackOfficeForm):
    current_password = PasswordField(
        "Current password", [*REQUIRED, Length(max=256), WITHOUT_NUL], render_kw={"autocomplete": "current-password"}
    )
    new_password = create_new_password_field("New password")
    confirmation = PasswordField(
        "Repeat the new password",
        [*REQUIRED, EqualTo("new_password", "The two passwords differ.")],
        render_kw={"autocomplete": "new-password"},
    )


class DepotForm(BackOfficeForm):
    name = create_text_field("Name")
    time_zone = SelectField(
        "Time zone",
        REQUIRED,
        choices=lambda: [("", "Choose…"), *((name, name) for name in list_time_zones())],
        description="All shift times and alarms of the depot's workers are in this zone.",
    )
    country = create_text_field("Country", "Two letters, such as PT or GB. It sets the public holidays.")
    subdivision = StringField(
        "Region",
        filters=[lambda text: normalize_text(text) or None],
        description=f"The code of a region with public holidays of its own. Required in GB: {GB_SUBDIVISIONS_TEXT}.",
    )
    currency = create_text_field("Currency", "Three letters, such as EUR or GBP.")


class MoveWorkerForm(BackOfficeForm):
    depot_id = create_depot_field()


class ErrorCodeForm(BackOfficeForm):
    code = create_text_field("Code")
    meaning = create_text_field("Meaning")
    procedure = TextAreaField(
        "Procedure", REQUIRED, filters=[normalize_text], description="One step a line.", render_kw={"rows": 8}
    )


class RadioChannelForm(BackOfficeForm):
    line = create_text_field("Line")
    station = create_text_field("Station", "Optional. Timetables show the channel at this stop.", is_required=False)
    section = create_text_field("Section", "Optional.", is_required=False)
    channel = create_text_field("Channel")


class ContactForm(BackOfficeForm):
    name = create_text_field("Name")
    role = create_text_field("Role", "Optional.", is_required=False)
    phone = TelField("Phone", REQUIRED, filters=[normalize_text])


class CodeForm(BackOfficeForm):
    kind = SelectField("Kind", choices=[(CodeKind.ABSENCE.value, "Absence"), (CodeKind.DUE.value, "Due date")])
    code = create_text_field("Code")
    label = create_text_field("Label")


class IssueCodesForm(BackOfficeForm):
    depot_id = create_depot_field()
    count = IntegerField("Number of codes", [Optional(), NumberRange(1, MAX_BATCH_SIZE)], default=1)
    recipients = TextAreaField(
        "Or send by e-mail to",
        filters=[normalize_text],
        description="One address a line. Each address gets its own code, and the number above is ignored.",
        render_kw={"rows": 4},
    )
    valid_days = IntegerField(
        "Valid for (days)",
        [Optional(), NumberRange(1, 3650)],
        default=30,
        description="Leave empty for codes that never expire.",
    )


class TableImportForm(BackOfficeForm):
    file = FileField("File", REQUIRED, description="CSV or Excel (XLSX).", render_kw={"accept": TABLE_FILE_TYPES})


class TimetableImportForm(BackOfficeForm):
    file = MultipleFileField(
        "File",
        REQUIRED,
        description="A GTFS zip, all the files of a GTFS folder, or one CSV or Excel (XLSX) file.",
        render_kw={"accept": f"{TABLE_FILE_TYPES},.zip"},
    )


class RosterImportForm(TableImportForm):
    depot_id = create_depot_field()
    name = create_text_field("Schedule name", "The name of an existing schedule makes this its next version.")
    valid_from = DateField("Effective date", [Optional()], description="Leave empty for today.")
    week_starts_on = SelectField(
        "Weeks start on",
        choices=[("", "As before (Monday for a new schedule)"), *((day.value, day.value.title()) for day in WeekStart)],
        coerce=lambda value: value or None,
        description="Only for a file with one row a day. A grid starts on its first day column.",
    )
