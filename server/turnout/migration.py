from pathlib import Path

from alembic import command
from alembic.config import Config

from turnout.database import translate_connection_errors


def get_alembic_config() -> Config:
    return Config(toml_file=Path(__file__).parents[1] / "pyproject.toml")


def migrate_database() -> None:
    with translate_connection_errors():
        command.upgrade(get_alembic_config(), "head")
