from alembic import context

from turnout.database import get_engine, load_metadata


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata(), include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
