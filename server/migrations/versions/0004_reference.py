"""Reference tables and the timetable"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

REFERENCE_TABLES = ("codes", "contacts", "error_codes", "radio_channels")


def upgrade() -> None:
    op.create_table(
        "codes",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.CheckConstraint("kind IN ('absence', 'due')", name=op.f("ck_codes_kind")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_codes")),
        sa.UniqueConstraint("kind", "code", name=op.f("uq_codes_kind_code")),
    )
    op.create_table(
        "contacts",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("name", "phone", name=op.f("uq_contacts_name_phone")),
    )
    op.create_table(
        "error_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("meaning", sa.Text(), nullable=False),
        sa.Column("procedure", sa.Text(), nullable=False),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_error_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_error_codes_code")),
    )
    op.create_table(
        "radio_channels",
        sa.Column("line", sa.Text(), nullable=False),
        sa.Column("station", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("id", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_radio_channels")),
        sa.UniqueConstraint(
            "line", "station", "section", "channel", name=op.f("uq_radio_channels_line_station_section_channel")
        ),
    )
    op.create_table(
        "reference_updates",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("table_name", name=op.f("pk_reference_updates")),
    )
    op.create_table(
        "timetable_publications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("train_count", sa.Integer(), nullable=False),
        sa.Column("trip_count", sa.Integer(), nullable=False),
        sa.Column("stop_time_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timetable_publications")),
    )
    op.create_table(
        "timetable_pages",
        sa.Column("publication_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["publication_id"],
            ["timetable_publications.id"],
            name=op.f("fk_timetable_pages_publication_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("publication_id", "number", name=op.f("pk_timetable_pages")),
    )
    op.execute("""
        CREATE FUNCTION record_reference_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO reference_updates (table_name, updated_at) VALUES (TG_TABLE_NAME, clock_timestamp())
            ON CONFLICT (table_name) DO UPDATE SET updated_at = excluded.updated_at;
            RETURN NULL;
        END $$
    """)
    for table_name in REFERENCE_TABLES:
        op.execute(f"""
            CREATE TRIGGER record_reference_update AFTER INSERT OR UPDATE OR DELETE ON {table_name}
            FOR EACH STATEMENT EXECUTE FUNCTION record_reference_update()
        """)


def downgrade() -> None:
    for table_name in ("timetable_pages", "timetable_publications", "reference_updates", *REFERENCE_TABLES):
        op.drop_table(table_name)
    op.execute("DROP FUNCTION record_reference_update")
