"""Schedules"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("depot_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["depot_id"], ["depots.id"], name=op.f("fk_schedules_depot_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(
        "uq_schedules_depot_id_name", "schedules", ["depot_id", sa.literal_column("lower(name)")], unique=True
    )
    op.create_table(
        "schedule_versions",
        sa.Column("schedule_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column("week_count", sa.Integer(), nullable=False),
        sa.Column("week_starts_on", sa.Text(), nullable=False),
        sa.Column("templates", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("week_starts_on IN ('monday', 'sunday')", name=op.f("ck_schedule_versions_week_starts_on")),
        sa.CheckConstraint(
            "week_count > 0 AND jsonb_array_length(templates) = week_count * 7",
            name=op.f("ck_schedule_versions_template_count"),
        ),
        sa.ForeignKeyConstraint(
            ["schedule_id"], ["schedules.id"], name=op.f("fk_schedule_versions_schedule_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("schedule_id", "version", name=op.f("pk_schedule_versions")),
    )
    op.execute("""
        CREATE FUNCTION reject_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation USING MESSAGE = TG_TABLE_NAME || ' rows are immutable';
        END $$
    """)
    op.execute(
        "CREATE TRIGGER reject_update BEFORE UPDATE ON schedule_versions FOR EACH ROW EXECUTE FUNCTION reject_update()"
    )


def downgrade() -> None:
    op.drop_table("schedule_versions")
    op.drop_table("schedules")
    op.execute("DROP FUNCTION reject_update")
