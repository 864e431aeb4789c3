"""Record job runs, mail failures and used authorization codes."""

import sqlalchemy as sa
from alembic import op

revision = "0052"
down_revision = "0051"


def upgrade() -> None:
    op.create_table(
        "job_runs",
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_failed", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "mail_pauses",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resumes_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_pauses")),
    )
    op.add_column(
        "outbox_messages",
        sa.Column("is_urgent", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("outbox_messages", sa.Column("failure_reason", sa.Text()))
    op.add_column("outbox_messages", sa.Column("failed_at", sa.DateTime(timezone=True)))
    op.drop_index(op.f("ix_outbox_messages_is_bulk_next_attempt_at"), table_name="outbox_messages")
    op.create_index(
        "ix_outbox_messages_delivery_order",
        "outbox_messages",
        [sa.literal_column("is_urgent DESC"), "is_bulk", "next_attempt_at"],
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.add_column("authorization_codes", sa.Column("issued_family_id", sa.Uuid()))


def downgrade() -> None:
    # Without their columns, a used code and an undeliverable mail would count as new.
    op.execute("DELETE FROM authorization_codes WHERE issued_family_id IS NOT NULL")
    op.execute("DELETE FROM outbox_messages WHERE failed_at IS NOT NULL")
    op.drop_column("authorization_codes", "issued_family_id")
    op.drop_index("ix_outbox_messages_delivery_order", table_name="outbox_messages")
    op.create_index(
        op.f("ix_outbox_messages_is_bulk_next_attempt_at"),
        "outbox_messages",
        ["is_bulk", "next_attempt_at"],
    )
    op.drop_column("outbox_messages", "failed_at")
    op.drop_column("outbox_messages", "failure_reason")
    op.drop_column("outbox_messages", "is_urgent")
    op.drop_table("mail_pauses")
    op.drop_table("job_runs")
