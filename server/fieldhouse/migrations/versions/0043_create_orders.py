"""Create orders, and store plans, transfers and additional tickets."""

import sqlalchemy as sa
from alembic import op

revision = "0043"
down_revision = "0042"

# Each stored registration with a checkout becomes an order of one, which takes its id.
INSERT_ORDERS = """
    INSERT INTO orders (id, household_id, hold_expires_at, created_at)
    SELECT registrations.id, household_id, hold_expires_at, registrations.created_at
    FROM registrations JOIN offerings ON offerings.id = registrations.offering_id
    WHERE offerings.kind IN ('program', 'event')
"""


def upgrade() -> None:
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"], ["households.id"], name=op.f("fk_orders_household_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
    )
    op.create_index(op.f("ix_orders_household_id"), "orders", ["household_id"])
    op.add_column("registrations", sa.Column("order_id", sa.Uuid(), nullable=True))
    op.execute(INSERT_ORDERS)
    op.execute("UPDATE registrations SET order_id = id WHERE id IN (SELECT id FROM orders)")
    op.create_index(op.f("ix_registrations_order_id"), "registrations", ["order_id"])
    op.create_foreign_key(
        op.f("fk_registrations_order_id"), "registrations", "orders", ["order_id"], ["id"]
    )

    op.add_column(
        "registrations",
        sa.Column("is_planned", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    op.add_column("registrations", sa.Column("opening_reported_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_registrations_planned", "registrations", ["offering_id"], postgresql_where="is_planned"
    )

    op.add_column("registrations", sa.Column("transferred_from_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_registrations_transferred_from_id"),
        "registrations",
        ["transferred_from_id"],
        postgresql_where="transferred_from_id IS NOT NULL",
    )
    op.create_foreign_key(
        op.f("fk_registrations_transferred_from_id"),
        "registrations",
        "registrations",
        ["transferred_from_id"],
        ["id"],
        ondelete="SET NULL",
    )

    op.add_column(
        "participants",
        sa.Column("is_additional", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    _replace_active_person_index("is_active AND NOT is_additional")


def downgrade() -> None:
    op.execute("UPDATE participants SET is_active = false WHERE is_additional")
    _replace_active_person_index("is_active")
    op.drop_column("participants", "is_additional")
    for column in ("transferred_from_id", "opening_reported_at", "is_planned", "order_id"):
        op.drop_column("registrations", column)
    op.drop_table("orders")


def _replace_active_person_index(condition: str) -> None:
    op.drop_index("uq_participants_active_person", table_name="participants")
    op.create_index(
        "uq_participants_active_person",
        "participants",
        ["offering_id", "person_id"],
        unique=True,
        postgresql_where=condition,
    )
