"""The dates that each consent covers, relative to today in the depot's time zone."""

from datetime import date, timedelta

from turnout.holidays.schemas import DateRange

SWAP_FINDER_DAYS = 60
# Days on each side of a date that the app's rest and working-time checks read.
ADJACENT_DAYS = 7
FEED_PAST_DAYS = 30
FEED_FUTURE_DAYS = 335


def get_swap_finder_period(today: date) -> DateRange:
    return DateRange(start_date=today - timedelta(ADJACENT_DAYS), end_date=today + timedelta(SWAP_FINDER_DAYS - 1))


def get_feed_period(today: date) -> DateRange:
    """Return 366 days, which include the swap finder's period."""
    return DateRange(start_date=today - timedelta(FEED_PAST_DAYS), end_date=today + timedelta(FEED_FUTURE_DAYS))
