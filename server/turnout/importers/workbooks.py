"""Reads the sheets of an XLSX workbook as text."""

import io
import zipfile
from datetime import date, datetime, time, timedelta

from python_calamine import CalamineError, CalamineWorkbook, SheetVisibleEnum

from turnout.importers.issues import ImportIssue, InvalidFileError
from turnout.importers.limits import MAX_UNCOMPRESSED_BYTES, check_size

# A time cell of 24 hours or more is stored as a date and time this long after the workbook's epoch.
_EPOCH = datetime.fromisoformat("1899-12-31")
_MAX_TIME_OFFSET = timedelta(days=4)


def read_sheets(content: bytes) -> dict[str, list[list[str]]]:
    """Returns the rows of each visible sheet by sheet name."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            byte_count = sum(member.file_size for member in archive.infolist())
        check_size(byte_count, MAX_UNCOMPRESSED_BYTES, "The uncompressed workbook")
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        return {
            sheet.name: [
                [_format_cell(cell) for cell in row]
                for row in workbook.get_sheet_by_name(sheet.name).to_python(skip_empty_area=False)
            ]
            for sheet in workbook.sheets_metadata
            if sheet.visible == SheetVisibleEnum.Visible
        }
    except (CalamineError, zipfile.BadZipFile) as error:
        message = "The workbook is damaged, protected by a password or in an older format. Save it as XLSX or CSV."
        raise InvalidFileError(ImportIssue(message)) from error


def _format_cell(value: object) -> str:
    match value:
        case float() if value.is_integer():
            return str(int(value))
        case time():
            return _format_duration(datetime.combine(_EPOCH, value) - _EPOCH)
        case timedelta():
            return _format_duration(value)
        case date():
            moment = value if isinstance(value, datetime) else datetime.combine(value, time())
            is_time = timedelta() <= moment - _EPOCH < _MAX_TIME_OFFSET
            return _format_duration(moment - _EPOCH) if is_time else str(value)
        case _:
            return str(value)


def _format_duration(duration: timedelta) -> str:
    # Rounding to a second first keeps 06:20, stored as 06:19:59.999, from becoming 06:19.
    minutes = round(duration.total_seconds()) // 60
    return f"{minutes // 60:02}:{minutes % 60:02}"
