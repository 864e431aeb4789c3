"""Create rental terms and rentals."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "closures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_closures_positive_duration")),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_closures_space_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_closures")),
    )
    op.create_index(
        op.f("ix_closures_space_id_ends_at"), "closures", ["space_id", "ends_at"], unique=False
    )
    op.create_table(
        "extras",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.CheckConstraint("price_cents >= 0", name=op.f("ck_extras_non_negative_price")),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_extras_space_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_extras")),
        sa.UniqueConstraint("space_id", "name", name=op.f("uq_extras_space_id_name")),
    )
    op.create_table(
        "opening_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("opens_at", sa.Time(), nullable=False),
        sa.Column("closes_at", sa.Time(), nullable=False),
        sa.CheckConstraint(
            "opens_at < closes_at OR closes_at = '00:00'",
            name=op.f("ck_opening_hours_positive_duration"),
        ),
        sa.CheckConstraint("weekday BETWEEN 1 AND 7", name=op.f("ck_opening_hours_valid_weekday")),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_opening_hours_space_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_opening_hours")),
        sa.UniqueConstraint(
            "space_id",
            "weekday",
            "opens_at",
            name=op.f("uq_opening_hours_space_id_weekday_opens_at"),
        ),
    )
    op.create_table(
        "rental_terms",
        sa.Column("space_id", sa.Uuid(), nullable=False),
        sa.Column("is_listed", sa.Boolean(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("hourly_cents", sa.Integer(), nullable=False),
        sa.Column("max_headcount", sa.Integer(), nullable=False),
        sa.Column("deposit_percent", sa.Integer(), nullable=False),
        sa.Column("cancel_cutoff_hours", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "cancel_cutoff_hours >= 0", name=op.f("ck_rental_terms_non_negative_cancel_cutoff")
        ),
        sa.CheckConstraint(
            "deposit_percent BETWEEN 0 AND 100", name=op.f("ck_rental_terms_valid_deposit_percent")
        ),
        sa.CheckConstraint("hourly_cents >= 0", name=op.f("ck_rental_terms_non_negative_price")),
        sa.CheckConstraint("max_headcount > 0", name=op.f("ck_rental_terms_positive_headcount")),
        sa.ForeignKeyConstraint(
            ["space_id"], ["spaces.id"], name=op.f("fk_rental_terms_space_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("space_id", name=op.f("pk_rental_terms")),
    )
    op.create_table(
        "rentals",
        sa.Column("registration_id", sa.Uuid(), nullable=False),
        sa.Column("purpose", sa.Text(), nullable=False),
        sa.Column("headcount", sa.Integer(), nullable=False),
        sa.Column("hour_count", sa.Integer(), nullable=False),
        sa.Column("hourly_cents", sa.Integer(), nullable=False),
        sa.Column("extras", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "payment_option",
            sa.Enum("deposit", "full", name="paymentoption", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("due_on_approval_cents", sa.Integer(), nullable=False),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["card_id"], ["cards.id"], name=op.f("fk_rentals_card_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["registration_id"],
            ["registrations.id"],
            name=op.f("fk_rentals_registration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("registration_id", name=op.f("pk_rentals")),
    )
    op.create_index(op.f("ix_rentals_card_id"), "rentals", ["card_id"], unique=False)
    op.create_index(
        "ix_registrations_requested",
        "registrations",
        ["offering_id"],
        unique=False,
        postgresql_where=sa.text("status = 'requested'"),
    )


def downgrade() -> None:
    op.drop_index(
        "ix_registrations_requested",
        table_name="registrations",
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.drop_index(op.f("ix_rentals_card_id"), table_name="rentals")
    op.drop_table("rentals")
    op.drop_table("rental_terms")
    op.drop_table("opening_hours")
    op.drop_table("extras")
    op.drop_index(op.f("ix_closures_space_id_ends_at"), table_name="closures")
    op.drop_table("closures")
