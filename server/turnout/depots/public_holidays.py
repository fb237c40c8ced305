from collections.abc import Mapping
from datetime import date
from functools import lru_cache

import holidays
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from turnout.depots.models import Depot, DepotPublicHoliday
from turnout.depots.schemas import Language, PublicHoliday
from turnout.errors import InvalidInputError, NotFoundError

MAX_YEAR_COUNT = 50
# In order of preference. For a country with none of them, the library uses the country's own language.
LOCALES: dict[Language, tuple[str, ...]] = {"en": ("en_US",), "pt": ("pt_PT", "pt_BR", "en_US")}


@lru_cache(maxsize=256)
def _get_regional_holidays(
    country: str, subdivision: str | None, years: range, language: Language
) -> Mapping[date, PublicHoliday]:
    supported_locales = holidays.country_holidays(country).supported_languages
    locale = next((locale for locale in LOCALES[language] if locale in supported_locales), None)
    names_by_date = holidays.country_holidays(country, subdiv=subdivision, years=years, language=locale)
    return {day: PublicHoliday(date=day, name=name) for day, name in names_by_date.items()}


def list_public_holidays(
    session: Session, depot: Depot, from_year: int, to_year: int, language: Language = "en"
) -> list[PublicHoliday]:
    """Merge the region's holidays with the depot's own dates. On a shared date the depot's name is used."""
    years = range(from_year, to_year + 1)
    if not 1 <= len(years) <= MAX_YEAR_COUNT:
        raise InvalidInputError(f"fromYear={from_year} to toYear={to_year} must span 1 to {MAX_YEAR_COUNT} years")
    depot_holidays = session.scalars(
        select(DepotPublicHoliday).where(
            DepotPublicHoliday.depot_id == depot.id,
            DepotPublicHoliday.date.between(date(from_year, 1, 1), date(to_year, 12, 31)),
        )
    )
    holidays_by_date = {
        **_get_regional_holidays(depot.country, depot.subdivision, years, language),
        **{holiday.date: PublicHoliday.model_validate(holiday) for holiday in depot_holidays},
    }
    return [holidays_by_date[day] for day in sorted(holidays_by_date)]


def save_public_holiday(session: Session, depot: Depot, day: date, name: str) -> None:
    """Add one of the depot's own dates, or rename it."""
    session.execute(
        insert(DepotPublicHoliday)
        .values(depot_id=depot.id, date=day, name=name)
        .on_conflict_do_update(index_elements=["depot_id", "date"], set_={"name": name})
    )


def delete_public_holiday(session: Session, depot: Depot, day: date) -> None:
    deleted_id = session.scalar(
        delete(DepotPublicHoliday)
        .where(DepotPublicHoliday.depot_id == depot.id, DepotPublicHoliday.date == day)
        .returning(DepotPublicHoliday.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Depot {depot.name!r} has no public holiday of its own on {day}")
