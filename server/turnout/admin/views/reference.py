from turnout.admin import forms
from turnout.admin.views.base import EditableView
from turnout.reference import models, schemas


class ErrorCodeView(EditableView, model=models.ErrorCodeRow):
    name = "Error code"
    name_plural = "Error codes"
    icon = "ti ti-alert-triangle"
    description = "Train-protection error codes, with the procedure that a driver follows."
    import_kind = schemas.ReferenceTable.ERRORS
    column_labels = {"code": "Code", "meaning": "Meaning", "procedure": "Procedure"}
    column_searchable_list = ["code", "meaning"]
    form = forms.ErrorCodeForm
    input_schema = schemas.ErrorCode
    duplicate_message = "This error code already exists."


class RadioChannelView(EditableView, model=models.RadioChannelRow):
    name = "Radio channel"
    name_plural = "Radio channels"
    icon = "ti ti-antenna"
    description = "Train radio channels by line, station and section."
    import_kind = schemas.ReferenceTable.RADIO
    column_labels = {"line": "Line", "station": "Station", "section": "Section", "channel": "Channel"}
    column_searchable_list = ["line", "station", "section", "channel"]
    form = forms.RadioChannelForm
    input_schema = schemas.RadioChannel
    duplicate_message = "An identical radio channel already exists."


class ContactView(EditableView, model=models.ContactRow):
    name = "Contact"
    name_plural = "Contacts"
    icon = "ti ti-phone"
    description = "Service contacts that workers can call from the app."
    import_kind = schemas.ReferenceTable.CONTACTS
    column_labels = {"name": "Name", "role": "Role", "phone": "Phone"}
    column_searchable_list = ["name", "role", "phone"]
    form = forms.ContactForm
    input_schema = schemas.Contact
    duplicate_message = "A contact with this name and phone number already exists."


class CodeView(EditableView, model=models.CodeRow):
    name = "Code"
    name_plural = "Absence and due codes"
    icon = "ti ti-list-details"
    description = "Workers choose from the absence codes when they record an absence."
    import_kind = schemas.ReferenceTable.CODES
    column_labels = {"code": "Code", "label": "Label", "kind": "Kind"}
    column_searchable_list = ["code", "label"]
    form = forms.CodeForm
    input_schema = schemas.Code
    duplicate_message = "This code already exists."
