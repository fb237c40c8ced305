import pytest
from pydantic import ValidationError

from turnout.config import Settings


def test_secret_key_shorter_than_32_bytes_is_refused():
    with pytest.raises(ValidationError, match="at least 32 bytes"):
        Settings(secret_key="x" * 31, database_url="postgresql://localhost/turnout")


@pytest.mark.parametrize(
    "database_url",
    ["postgres://localhost/turnout", "postgresql+psycopg://localhost/turnout", "postgresql:///turnout?host=/run/pg"],
)
def test_any_postgresql_url_selects_the_psycopg_driver(database_url):
    url = Settings(secret_key="x" * 32, database_url=database_url).sqlalchemy_url

    assert (url.drivername, url.database) == ("postgresql+psycopg", "turnout")


@pytest.mark.parametrize("database_url", ["sqlite:///turnout.db", "turnout"])
def test_other_database_url_is_refused(database_url):
    with pytest.raises(ValidationError, match="database_url"):
        Settings(secret_key="x" * 32, database_url=database_url)
