"""Add overrides, day passes and undo to visits. Create person photos and email changes."""

import sqlalchemy as sa
from alembic import op

revision = "0046"
down_revision = "0045"


def upgrade() -> None:
    op.add_column("visits", sa.Column("overridden_denial", sa.String(40)))
    op.add_column("visits", sa.Column("invoice_id", sa.Uuid(), sa.ForeignKey("invoices.id")))
    op.add_column("visits", sa.Column("undone_at", sa.DateTime(timezone=True)))
    op.create_index(
        "ix_visits_day_passes",
        "visits",
        ["branch_id", "visited_at"],
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
    op.create_table(
        "person_photos",
        sa.Column("person_id", sa.Uuid(), sa.ForeignKey("persons.id"), primary_key=True),
        sa.Column("content", sa.LargeBinary(), nullable=False),
    )
    op.create_table(
        "email_changes",
        sa.Column("token_hash", sa.Text(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            unique=True,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )


def downgrade() -> None:
    op.drop_table("email_changes")
    op.drop_table("person_photos")
    op.drop_index("ix_visits_day_passes")
    for column_name in ("undone_at", "invoice_id", "overridden_denial"):
        op.drop_column("visits", column_name)
