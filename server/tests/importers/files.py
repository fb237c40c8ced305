"""Builds the files that importer tests parse."""

import io
import zipfile

import openpyxl
import pytest

from turnout.importers.issues import InvalidFileError

GRID_HEADER = "Week,Mon,Tue,Wed,Thu,Fri,Sat,Sun"

GTFS_FILES = {
    "stops.txt": "stop_id,stop_name\nC,Central\nM,Mill Road\nH,Harbour\n",
    "calendar.txt": (
        "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n"
        "weekdays,1,1,1,1,1,0,0,20260101,20261212\n"
    ),
    "trips.txt": "route_id,service_id,trip_id,trip_short_name\nR,weekdays,T1,0529\n",
    "stop_times.txt": (
        "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n"
        "T1,22:30:00,22:30:00,C,0\nT1,23:58:30,24:01:30,M,2\nT1,25:43:00,25:43:00,H,10\n"
    ),
}


def build_csv(*lines):
    return "".join(f"{line}\n" for line in lines).encode()


def build_grid(monday_cell="RD", week_count=1):
    weeks = [f"{week},{monday_cell},RD,RD,RD,RD,RD,RD" for week in range(1, week_count + 1)]
    return build_csv(GRID_HEADER, *weeks)


def build_day_rows(code):
    """A one-week roster with one row a day, in which every day has `code`."""
    return build_csv("week,weekday,code,start,end", *(f"1,{weekday},{code},," for weekday in range(1, 8)))


def create_workbook(*rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    stream = io.BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def build_zip(files):
    stream = io.BytesIO()
    with zipfile.ZipFile(stream, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in files.items():
            archive.writestr(name, content)
    return stream.getvalue()


def get_issues(parse, *arguments):
    with pytest.raises(InvalidFileError) as error_info:
        parse(*arguments)
    return error_info.value.issues


def get_locations(parse, *arguments):
    return [(issue.row, issue.column) for issue in get_issues(parse, *arguments)]
