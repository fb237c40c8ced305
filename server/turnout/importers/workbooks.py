"""Reads the sheets of an XLSX workbook as text."""

import html
import io
import re
import zipfile
from contextlib import closing
from datetime import date, datetime, time, timedelta

from python_calamine import CalamineSheet, CalamineWorkbook, CellError, SheetTypeEnum, SheetVisibleEnum

from turnout.importers.issues import ImportIssue, InvalidFileError
from turnout.importers.limits import MAX_HEADER_ROW, MAX_ROW_COUNT, MAX_UNCOMPRESSED_BYTES, check_count, check_size
from turnout.importers.number_formats import apply_digit_format, is_digit_format

Cells = list[list[str]]

_STYLES_PATH = "xl/styles.xml"
_TWO_DECIMALS_FORMAT_ID = 'numFmtId="2"'  # The built-in format 0.00 has no formatCode in the file.
# A time cell of 24 hours or more is stored as a date and time this long after the workbook's epoch.
_EPOCH = datetime.fromisoformat("1899-12-31")
_MAX_TIME_OFFSET = timedelta(days=4)


def read_sheets(content: bytes) -> dict[str, Cells]:
    """Returns the rows of each visible sheet by sheet name."""
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            byte_count = sum(member.file_size for member in archive.infolist())
        check_size(byte_count, MAX_UNCOMPRESSED_BYTES, "The uncompressed workbook")
        workbook = CalamineWorkbook.from_filelike(io.BytesIO(content))
        visible_sheets = {
            sheet.name: workbook.get_sheet_by_name(sheet.name, load_merged_cells=True)
            for sheet in workbook.sheets_metadata
            if sheet.visible == SheetVisibleEnum.Visible and sheet.typ == SheetTypeEnum.WorkSheet
        }
        sheets = {name: _read_cells(sheet) for name, sheet in visible_sheets.items()}
        if _has_digit_format(content):
            _restore_shown_digits(content, sheets)
        for name, sheet in visible_sheets.items():
            _fill_merged_cells(sheet, sheets[name])
    except InvalidFileError:
        raise
    # The three libraries report a damaged file with many unrelated exception types.
    except Exception as error:
        message = f"The workbook cannot be read ({error}). Save it again as XLSX or CSV, without a password."
        raise InvalidFileError(ImportIssue(message)) from error
    return sheets


def _read_cells(sheet: CalamineSheet) -> Cells:
    check_count(sheet.height - MAX_HEADER_ROW, MAX_ROW_COUNT, "rows")
    return [
        [_format_cell(value) for value in row] for row in sheet.to_python(skip_empty_area=False, preserve_errors=True)
    ]


def _fill_merged_cells(sheet: CalamineSheet, cells: Cells) -> None:
    """A cell merged downwards, such as a week number beside its seven days, applies to each of its rows."""
    for (first_row, column), (last_row, _) in sheet.merged_cell_ranges:
        for row in cells[first_row + 1 : last_row + 1]:
            if column < len(row) and any(row):
                row[column] = cells[first_row][column]


def _has_digit_format(content: bytes) -> bool:
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        styles = archive.read(_STYLES_PATH).decode(errors="replace") if _STYLES_PATH in archive.namelist() else ""
    custom_formats = map(html.unescape, re.findall(r'formatCode="([^"]*)"', styles))
    return _TWO_DECIMALS_FORMAT_ID in styles or any(map(is_digit_format, custom_formats))


def _restore_shown_digits(content: bytes, sheets: dict[str, Cells]) -> None:
    """Writes the number 7 in the format 000 as "007". Only openpyxl, which is much slower, reads number formats."""
    import openpyxl  # Imported here, because it loads slowly and few files need it.

    with closing(openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
        for name, cells in sheets.items():
            for row, styled_row in zip(cells, workbook[name].iter_rows(), strict=False):
                for index, cell in enumerate(styled_row[: len(row)]):
                    if isinstance(cell.value, int | float):
                        row[index] = apply_digit_format(cell.value, cell.number_format or "") or row[index]


def _format_cell(value: object) -> str:
    match value:
        case CellError():
            return value.value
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
