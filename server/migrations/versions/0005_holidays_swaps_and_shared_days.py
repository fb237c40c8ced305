"""Holidays, swaps and shared days"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "accepted_swaps",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("colleague_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("SWAP", "REPLACEMENT", name="swapkind", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("SENDER", "RECIPIENT", name="swaprole", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("previous_rotation", postgresql.JSONB(), nullable=False),
        sa.Column("new_rotation", postgresql.JSONB(), nullable=True),
        sa.Column("offered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["colleague_id"], ["users.id"], name=op.f("fk_accepted_swaps_colleague_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_accepted_swaps_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "offer_id", name=op.f("pk_accepted_swaps")),
    )
    op.create_index(op.f("ix_accepted_swaps_colleague_id"), "accepted_swaps", ["colleague_id"], unique=False)
    op.create_table(
        "holidays",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PLANNED", "CONFIRMED", name="holidaystatus", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column("shared_with_depot", sa.Boolean(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_holidays_date_order")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_holidays_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_holidays")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"], unique=False)
    op.create_table(
        "sharing_consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_swap_finder_enabled", sa.Boolean(), nullable=False),
        sa.Column("feed_secret_hash", sa.Text(), nullable=True),
        sa.Column("feed_created_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(feed_secret_hash IS NULL) = (feed_created_at IS NULL)", name=op.f("ck_sharing_consents_feed_created_at")
        ),
        sa.CheckConstraint(
            "is_swap_finder_enabled OR feed_secret_hash IS NOT NULL", name=op.f("ck_sharing_consents_any_consent")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sharing_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sharing_consents")),
        sa.UniqueConstraint("feed_secret_hash", name=op.f("uq_sharing_consents_feed_secret_hash")),
    )
    op.create_table(
        "swap_offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("depot_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("is_depot_wide", sa.Boolean(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("SWAP", "REPLACEMENT", name="swapkind", native_enum=False, create_constraint=True, length=20),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "OPEN",
                "ACCEPTED",
                "DECLINED",
                "CANCELLED",
                "EXPIRED",
                name="swapstatus",
                native_enum=False,
                create_constraint=True,
                length=20,
            ),
            nullable=False,
        ),
        sa.Column("sender_rotation", postgresql.JSONB(), nullable=False),
        sa.Column("recipient_rotation", postgresql.JSONB(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(closed_at IS NULL) = (status = 'OPEN')", name=op.f("ck_swap_offers_closed_at")),
        sa.CheckConstraint(
            "(recipient_id IS NULL) = (is_depot_wide AND status <> 'ACCEPTED')", name=op.f("ck_swap_offers_recipient")
        ),
        sa.CheckConstraint(
            "(recipient_rotation IS NOT NULL) = (status = 'ACCEPTED')", name=op.f("ck_swap_offers_recipient_rotation")
        ),
        sa.CheckConstraint("sender_id <> recipient_id", name=op.f("ck_swap_offers_distinct_users")),
        sa.ForeignKeyConstraint(["depot_id"], ["depots.id"], name=op.f("fk_swap_offers_depot_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_swap_offers_recipient_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_swap_offers_sender_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_swap_offers")),
    )
    op.create_index(op.f("ix_swap_offers_date"), "swap_offers", ["date"], unique=False)
    op.create_index(op.f("ix_swap_offers_depot_id_sequence"), "swap_offers", ["depot_id", "sequence"], unique=False)
    op.create_index(op.f("ix_swap_offers_recipient_id"), "swap_offers", ["recipient_id"], unique=False)
    op.create_index(op.f("ix_swap_offers_sender_id"), "swap_offers", ["sender_id"], unique=False)
    op.create_index(
        op.f("ix_swap_offers_sender_id_date"),
        "swap_offers",
        ["sender_id", "date"],
        unique=True,
        postgresql_where=sa.text("status = 'OPEN'"),
    )
    op.create_table(
        "shared_days",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("rotation", postgresql.JSONB(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["sharing_consents.user_id"], name=op.f("fk_shared_days_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "date", name=op.f("pk_shared_days")),
    )
    op.create_table(
        "swap_declines",
        sa.Column("offer_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["offer_id"], ["swap_offers.id"], name=op.f("fk_swap_declines_offer_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_swap_declines_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("offer_id", "user_id", name=op.f("pk_swap_declines")),
    )
    op.create_index(op.f("ix_swap_declines_user_id"), "swap_declines", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_swap_declines_user_id"), table_name="swap_declines")
    op.drop_table("swap_declines")
    op.drop_table("shared_days")
    op.drop_index(
        op.f("ix_swap_offers_sender_id_date"), table_name="swap_offers", postgresql_where=sa.text("status = 'OPEN'")
    )
    op.drop_index(op.f("ix_swap_offers_sender_id"), table_name="swap_offers")
    op.drop_index(op.f("ix_swap_offers_recipient_id"), table_name="swap_offers")
    op.drop_index(op.f("ix_swap_offers_depot_id_sequence"), table_name="swap_offers")
    op.drop_index(op.f("ix_swap_offers_date"), table_name="swap_offers")
    op.drop_table("swap_offers")
    op.drop_table("sharing_consents")
    op.drop_index(op.f("ix_idempotency_keys_created_at"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_table("holidays")
    op.drop_index(op.f("ix_accepted_swaps_colleague_id"), table_name="accepted_swaps")
    op.drop_table("accepted_swaps")
